import { useEffect, useState } from 'react';

import { App } from '../App';
import { i18n } from '../src/i18n/i18n';
import { serializeBackup } from '../src/match/backup';
import { buildMatch } from './buildMatch';
import { DevControls } from './DevControls';
import { buildCrowdedMatches, buildSampleMatches } from './sampleMatches';
import { storeMatches } from './storeMatches';

/** The app with its dev controls. Restarting mounts a new app, and so a new store, on `services`. */
export function DevApp({ services }) {
  const [launchCount, setLaunchCount] = useState(0);
  const [restartApp] = useState(() => () => setLaunchCount((count) => count + 1));

  useEffect(() => {
    // The end-to-end tests and the screenshots arrange their state through this.
    globalThis.pushbackDev = {
      services,
      i18n,
      serializeBackup,
      restartApp,
      buildMatch,
      buildSampleMatches,
      buildCrowdedMatches,
      storeMatches,
    };
  }, [services, restartApp]);

  return (
    <>
      <App key={launchCount} services={services} />
      <DevControls services={services} restartApp={restartApp} />
    </>
  );
}
