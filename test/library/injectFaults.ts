import { StorageError } from '../../src/services/storage/StorageError';

const INJECTED_ERROR = new StorageError('write-failed', 'injected fault');

/** What each call leaves behind when it is interrupted halfway. */
const PARTIAL_EFFECTS = {
  writeFile(storage, parameters) {
    const content = parameters.at(-1);
    return storage.writeFile(...parameters.slice(0, -1), content.slice(0, content.length / 2));
  },
  moveFile: (storage, [, targetPath]) => storage.deleteFile(targetPath),
};

export const FAULT_TIMINGS = ['before', 'halfway', 'after'];

/**
 * Wraps the file and cloud storage of `services`. The returned injector counts their calls, and
 * `scheduleFault` makes one of them throw. After a kill, no later call has any effect.
 */
export function injectFaults(services) {
  let fault = null;

  async function callMethod(storage, methodName, parameters) {
    const callIndex = injector.calledMethodNames.push(methodName) - 1;
    if (fault?.isKill && callIndex > fault.callIndex) throw INJECTED_ERROR;
    if (callIndex !== fault?.callIndex) return storage[methodName](...parameters);

    if (fault.timing === 'halfway') await PARTIAL_EFFECTS[methodName]?.(storage, parameters);
    if (fault.timing === 'after') await storage[methodName](...parameters);
    throw INJECTED_ERROR;
  }

  const wrapStorage = (storage) =>
    new Proxy(storage, {
      get:
        (_, methodName) =>
        (...parameters) =>
          callMethod(storage, methodName, parameters),
    });

  const injector = {
    services: {
      ...services,
      fileStorage: wrapStorage(services.fileStorage),
      cloudStorage: wrapStorage(services.cloudStorage),
    },
    /** The calls since `scheduleFault`. */
    calledMethodNames: [],
    /** `nextFault` is `{ callIndex, timing, isKill }`, or null for none. */
    scheduleFault(nextFault) {
      injector.calledMethodNames = [];
      fault = nextFault;
    },
  };
  return injector;
}

/**
 * Returns each distinct fault of one call. A kill before a call, or at a read, leaves the same
 * files as a kill after the preceding change.
 */
export function listFaults(methodName, callIndex) {
  const createFault = (timing, isKill) => ({ methodName, callIndex, timing, isKill });
  if (/^(list|has|read)/.test(methodName)) return [createFault('before', false)];
  const timings = methodName in PARTIAL_EFFECTS ? ['halfway', 'after'] : ['after'];
  return [
    createFault('before', false),
    ...timings.flatMap((timing) => [createFault(timing, false), createFault(timing, true)]),
  ];
}
