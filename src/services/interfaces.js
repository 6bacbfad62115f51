/**
 * The service interfaces. An entry point creates one implementation of each and passes them to
 * `App`. Any method that returns a promise may reject, settle late or never settle.
 *
 * @typedef {object} Services
 * @property {Alarm} alarm
 * @property {Alerts} alerts
 * @property {AppIcon} appIcon
 * @property {Billing} billing
 * @property {Browser} browser
 * @property {Companion} companion
 * @property {Connectivity} connectivity
 * @property {FilePicker} filePicker
 * @property {ScreenReader} screenReader
 * @property {Sharing} sharing
 * @property {Storage} storage
 * @property {SystemUi} systemUi
 */

/**
 * @typedef {'period_end' | 'card_expiry' | 'pause_reminder' | 'one_minute_left' | 'break_over'
 *   | 'corner_warning' | 'corner_end' | 'attempt_end'} AlertType
 *
 * @typedef {object} SignalOptions
 * @property {AlertType} alertType Selects the sound and the vibration pattern.
 * @property {boolean} sound
 * @property {boolean} vibration
 */

/**
 * Sound and vibration while the app is in the foreground.
 *
 * @typedef {object} Alarm
 * @property {(options: SignalOptions) => Promise<void>} play Plays one finite signal, replacing the
 *   signal in progress.
 * @property {() => void} stop
 */

/**
 * Local notifications. They are not presented while the app is in the foreground.
 *
 * @typedef {'granted' | 'denied' | 'undetermined'} AlertPermission
 *
 * @typedef {object} Alerts
 * @property {(id: string, fireAtMs: number, title: string, body: string,
 *   options: SignalOptions & { matchId: string }) => Promise<string | null>} schedule Replaces any
 *   alert with the same `id`. Resolves to `id`, or to null without permission or when `fireAtMs` is
 *   not in the future.
 * @property {(id: string) => Promise<void>} cancel
 * @property {(matchId: string) => Promise<void>} cancelAll Includes alerts scheduled before the last
 *   launch. An alert whose `fireAtMs` has passed is left to be delivered.
 * @property {() => Promise<AlertPermission>} getPermission
 * @property {() => Promise<AlertPermission>} requestPermission
 * @property {() => Promise<void>} openSettings Opens the app's page in the system settings.
 * @property {(listener: (matchId: string) => void) => () => void} onOpen Reports each tapped
 *   notification once, including the one that launched the app. Returns an unsubscribe function.
 */

/**
 * @typedef {'default' | 'green' | 'indoor' | 'night'} IconName
 *
 * @typedef {object} AppIcon
 * @property {(iconName: IconName) => Promise<void>} setIcon Rejects when the device refuses, with
 *   the code 'restart_needed' if it would accept after a restart.
 */

/**
 * The app store. A rejection is an Error whose `code` is 'cancelled', 'unavailable', 'refused' or,
 * for a purchase that awaits approval, 'pending'.
 *
 * @typedef {object} Offer
 * @property {string} planId
 * @property {'month' | 'year'} period
 * @property {number} price
 * @property {string} displayPrice The price as the store formats it.
 *
 * @typedef {object} Entitlement
 * @property {boolean} active
 * @property {string | null} productId
 * @property {number | null} expiresAt Epoch milliseconds.
 * @property {number} checkedAt Epoch milliseconds of the store's answer.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Offer[]>} getOffers
 * @property {(planId: string) => Promise<Entitlement>} purchase
 * @property {() => Promise<Entitlement | null>} restore Null means nothing to restore.
 * @property {() => Promise<Entitlement>} getEntitlement
 * @property {(listener: (entitlement: Entitlement) => void) => () => void} onEntitlementChange
 *   Reports renewals, refunds and approved pending purchases. Returns an unsubscribe function.
 */

/**
 * @typedef {object} Browser
 * @property {(url: string) => Promise<void>} openUrl Rejects when no browser can open `url`.
 */

/**
 * The watch and the lock screen. A receiver derives every countdown from the last state:
 * `playedMs = runningSinceMs === null ? 0 : clamp(nowMs - runningSinceMs, 0, remainingMs)`, which
 * it subtracts from the `remainingMs` of the match and of each card.
 *
 * @typedef {object} CompanionCard
 * @property {string} id
 * @property {'green' | 'yellow'} colour
 * @property {string} label Player and team, such as "#7 Northgate".
 * @property {number} remainingMs
 *
 * @typedef {object} CompanionMatch
 * @property {string} id
 * @property {'ready' | 'running' | 'paused' | 'break'} state
 * @property {string} homeName
 * @property {string} awayName
 * @property {string} homeColour Shirt colour as #RRGGBB.
 * @property {string} awayColour
 * @property {string} homeTextColour A #RRGGBB colour that is legible on `homeColour`.
 * @property {string} awayTextColour
 * @property {number} homeScore
 * @property {number} awayScore
 * @property {string} periodLabel Such as "2nd quarter" or "Half-time".
 * @property {number} remainingMs Of the period at `runningSinceMs`; 0 in a break.
 * @property {number | null} runningSinceMs Null unless `state` is 'running'.
 * @property {number | null} breakEndsAtMs Null unless `state` is 'break'.
 * @property {CompanionCard[]} cards The active cards, soonest expiry first.
 *
 * @typedef {'malformed_command' | 'unknown_match' | 'subscription_needed' | 'invalid_state'
 *   | 'storage_unavailable'} RefusalReason
 *
 * @typedef {object} CompanionState
 * @property {'match' | 'no_match' | 'subscription_needed'} status
 * @property {CompanionMatch | null} match Null unless `status` is 'match'; null ends the lock screen.
 * @property {Record<'start' | 'pause' | 'resume' | 'goal' | 'ready' | 'paused' | 'timeUp'
 *   | 'noMatch' | 'subscriptionNeeded' | 'phoneNotConnected' | 'lockScreenChannel', string>} labels
 * @property {Record<RefusalReason, string>} refusals The text that the watch shows for each reason.
 *
 * @typedef {object} CompanionCommand
 * @property {string} id Unique per tap; a repeated id counts once.
 * @property {string} matchId
 * @property {'start' | 'pause' | 'goal'} type 'start' also resumes.
 * @property {'home' | 'away'} [team] Required for 'goal'.
 *
 * @typedef {object} Companion
 * @property {(state: CompanionState) => Promise<void>} publish Called once per change and at launch.
 * @property {(listener: (command: unknown) => Promise<{ accepted: boolean,
 *   reason: RefusalReason | null }>) => () => void} onCommand The listener validates the command.
 *   Returns an unsubscribe function.
 */

/**
 * @typedef {object} Connectivity
 * @property {() => Promise<boolean>} isOnline
 */

/**
 * @typedef {object} FilePicker
 * @property {() => Promise<{ sizeBytes: number, readText: () => Promise<string> } | null>} pickFile
 *   Null when the user cancels. `readText` decodes UTF-8.
 */

/**
 * @typedef {object} ScreenReader
 * @property {(text: string) => void} announce Speaks `text` after any announcement in progress.
 */

/**
 * The system share sheet. A method that fails leaves no file behind. `fileName` includes the
 * extension and contains no path separator.
 *
 * @typedef {object} Sharing
 * @property {(options: { html: string, fileName: string }) => Promise<void>} sharePdf Prints `html`
 *   on A4 pages with 36 pt margins.
 * @property {(options: { json: string, fileName: string }) => Promise<void>} shareJson
 * @property {(text: string) => Promise<void>} shareText
 */

/**
 * The subset of AsyncStorage that the app calls.
 *
 * @typedef {object} Storage
 * @property {() => Promise<string[]>} getAllKeys
 * @property {(keys: string[]) => Promise<[string, string | null][]>} multiGet
 * @property {(entries: [string, string][]) => Promise<void>} multiSet
 * @property {(keys: string[]) => Promise<void>} multiRemove
 */

/**
 * What the system draws around the app: the keyboard, system sheets and the root view.
 *
 * @typedef {object} SystemUi
 * @property {(appearance: 'system' | 'light' | 'dark') => void} setAppearance
 * @property {(color: string) => Promise<void>} setBackgroundColor
 */
