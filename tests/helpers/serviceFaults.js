// Each function replaces one method of a fake service, and returns the Jest spy that restores it.

export function rejectCalls(service, methodName) {
  const error = new Error(`Injected failure: methodName=${methodName}`);
  return jest.spyOn(service, methodName).mockRejectedValue(error);
}

export function hangCalls(service, methodName) {
  return jest.spyOn(service, methodName).mockReturnValue(new Promise(() => {}));
}

/** Makes each call take effect and answer `delaySeconds` after it was made. */
export function delayCalls(service, methodName, delaySeconds) {
  const callMethod = service[methodName];
  return jest.spyOn(service, methodName).mockImplementation(async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, delaySeconds * 1000));
    return callMethod(...args);
  });
}
