import { createDeviceServices } from '../src/services/createDeviceServices';
import { createFakeBilling } from './billing.fake';

/** The real services with a fake store, so the watch and lock screen work without a purchase. */
export function createPhoneServices() {
  const services = createDeviceServices();
  return { ...services, billing: createFakeBilling(services.storage) };
}
