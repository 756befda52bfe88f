const SERVICE_NAMES = ['storage', 'photos', 'files'];

/**
 * Returns `services` with a fault at the storage, photo or file call whose index is `faultIndex`, counted
 * from `enableFault()`. With `mode` "reject" that call rejects. With "stop" it and all later calls never run or
 * settle, as when the process is killed, and `stopped` resolves.
 */
export function injectFault(services, mode, faultIndex) {
  const callNames = [];
  let isEnabled = false;
  let resolveStopped;
  const stopped = new Promise((resolve) => {
    resolveStopped = resolve;
  });

  function wrapMethod(methodName, method) {
    return (...parameters) => {
      if (!isEnabled) return method(...parameters);
      const callIndex = callNames.length;
      callNames.push(methodName);
      if (mode === 'reject' && callIndex === faultIndex) {
        return Promise.reject(new Error(`Injected fault in ${methodName} at call index ${callIndex}`));
      }
      if (mode === 'stop' && callIndex >= faultIndex) {
        resolveStopped();
        return new Promise(() => {});
      }
      return method(...parameters);
    };
  }

  const faultyServices = { ...services };
  for (const serviceName of SERVICE_NAMES) {
    faultyServices[serviceName] = Object.fromEntries(
      Object.entries(services[serviceName]).map(([name, method]) => [name, wrapMethod(name, method)]),
    );
  }

  function enableFault() {
    isEnabled = true;
  }

  return { services: faultyServices, enableFault, callNames, stopped };
}
