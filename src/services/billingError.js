/** @param {'cancelled' | 'unavailable' | 'refused' | 'pending'} code */
export function createBillingError(code, message, cause) {
  return Object.assign(new Error(message), { code, cause });
}
