import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAlarm } from './alarm';
import { createAlerts } from './alerts';
import { createAppIcon } from './appIcon';
import { createBilling } from './billing';
import { createBrowser } from './browser';
import { createCompanion } from './companion';
import { createConnectivity } from './connectivity';
import { createFilePicker } from './filePicker';
import { createScreenReader } from './screenReader';
import { createSharing } from './sharing';
import { createSystemUi } from './systemUi';

/** @returns {import('./interfaces').Services} */
export function createDeviceServices() {
  return {
    alarm: createAlarm(),
    alerts: createAlerts(),
    appIcon: createAppIcon(),
    billing: createBilling(),
    browser: createBrowser(),
    companion: createCompanion(),
    connectivity: createConnectivity(),
    filePicker: createFilePicker(),
    screenReader: createScreenReader(),
    sharing: createSharing(),
    storage: AsyncStorage,
    systemUi: createSystemUi(),
  };
}
