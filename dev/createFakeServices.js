import { createFakeAlarm } from './alarm.fake';
import { createFakeAlerts } from './alerts.fake';
import { createFakeAppIcon } from './appIcon.fake';
import { createFakeBilling } from './billing.fake';
import { createFakeBrowser } from './browser.fake';
import { createFakeCompanion } from './companion.fake';
import { createFakeConnectivity } from './connectivity.fake';
import { createFakeFilePicker } from './filePicker.fake';
import { createFakeScreenReader } from './screenReader.fake';
import { createFakeSharing } from './sharing.fake';
import { createFakeStorage, createMemoryStorage } from './storage.fake';
import { createFakeSystemUi } from './systemUi.fake';

/** Returns a fake of every service. `storage` holds the app's rows and the fake store's purchase. */
export function createFakeServices(storage = createMemoryStorage()) {
  return {
    alarm: createFakeAlarm(),
    alerts: createFakeAlerts(),
    appIcon: createFakeAppIcon(),
    billing: createFakeBilling(storage),
    browser: createFakeBrowser(),
    companion: createFakeCompanion(),
    connectivity: createFakeConnectivity(),
    filePicker: createFakeFilePicker(),
    screenReader: createFakeScreenReader(),
    sharing: createFakeSharing(),
    storage: createFakeStorage(storage),
    systemUi: createFakeSystemUi(),
  };
}
