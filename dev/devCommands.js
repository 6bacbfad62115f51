import { getMatchKey } from '../src/redux/persistence/rowFormat';
import { buildCrowdedMatches, buildSampleMatches } from './sampleMatches';
import { storeMatches } from './storeMatches';

/** The fakes' switches as `[serviceName, propertyName, values]`. A real service has none of them. */
const FAKE_SWITCHES = [
  ['billing', 'failureCode', [null, 'cancelled', 'refused', 'pending', 'unavailable']],
  ['billing', 'isSlow', [false, true]],
  ['alerts', 'permission', ['granted', 'denied', 'undetermined']],
  ['appIcon', 'isRefusing', [false, true]],
  ['browser', 'isFailing', [false, true]],
  ['connectivity', 'isOffline', [false, true]],
  ['sharing', 'isFailing', [false, true]],
  ['storage', 'failsReads', [false, true]],
  ['storage', 'failsWrites', [false, true]],
];

/** Returns a `{ label, run }` command per switch, which moves it to its next value. */
export function getSwitchCommands(services) {
  return FAKE_SWITCHES.filter(
    ([serviceName, propertyName]) => propertyName in services[serviceName],
  ).map(([serviceName, propertyName, values]) => {
    const fake = services[serviceName];
    const nextValue = values[(values.indexOf(fake[propertyName]) + 1) % values.length];
    return {
      label: `${serviceName}.${propertyName}: ${fake[propertyName]}`,
      run: () => Object.assign(fake, { [propertyName]: nextValue }),
    };
  });
}

export function getDataCommands({ storage, billing }, restartApp) {
  const storeAndRestart = (matches) => storeMatches(storage, matches).then(restartApp);
  return [
    { label: 'Load sample matches', run: () => storeAndRestart(buildSampleMatches(Date.now())) },
    {
      label: 'Load matches at the limits',
      run: () => storeAndRestart(buildCrowdedMatches(Date.now())),
    },
    {
      label: 'Store a corrupt match',
      run: () => storage.multiSet([[getMatchKey('corrupt'), '{']]).then(restartApp),
    },
    { label: 'Start the subscription', run: billing.grantSubscription },
    { label: 'Expire the subscription', run: billing.expireSubscription },
    { label: 'Restart the app', run: restartApp },
  ];
}

/** Returns the watch's buttons, or none where the companion is the real one. */
export function getWatchCommands({ companion }) {
  if (!companion.injectCommand) {
    return [];
  }
  function sendCommand(fields) {
    const matchId = companion.publishedStates.at(-1)?.match?.id;
    return companion.injectCommand({ id: `dev-${Date.now()}`, matchId, ...fields });
  }
  return [
    { label: 'Watch: start', run: () => sendCommand({ type: 'start' }) },
    { label: 'Watch: pause', run: () => sendCommand({ type: 'pause' }) },
    { label: 'Watch: home goal', run: () => sendCommand({ type: 'goal', team: 'home' }) },
    { label: 'Watch: away goal', run: () => sendCommand({ type: 'goal', team: 'away' }) },
  ];
}
