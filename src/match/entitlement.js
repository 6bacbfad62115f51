/** How long the store's last answer is honoured: 7 days. */
export const ENTITLEMENT_GRACE_MS = 604_800_000;

export function isEntitled({ active, checkedAt }, nowMs) {
  return active && nowMs - checkedAt <= ENTITLEMENT_GRACE_MS;
}
