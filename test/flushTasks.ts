const { setImmediate: setRealImmediate } = jest.requireActual('node:timers');

/** Resolves once every pending promise chain has run. Fake timers do not advance. */
export function flushTasks(): Promise<void> {
  return new Promise(resolve => setRealImmediate(resolve));
}
