/**
 * Settles like `promise`, or rejects with an Error whose `code` is 'timeout' after `timeoutMs`. The
 * operation behind `promise` is not cancelled.
 */
export function withTimeout(promise, timeoutMs) {
  let timeoutId;
  const timeout = new Promise((_, reject) => {
    timeoutId = setTimeout(() => {
      const error = new Error(`Operation did not settle within timeoutMs=${timeoutMs}`);
      reject(Object.assign(error, { code: 'timeout' }));
    }, timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timeoutId));
}
