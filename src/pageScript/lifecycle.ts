export function addAbortListener(signal: AbortSignal, listener: () => void): void {
  signal.addEventListener('abort', listener);
}

/** Calls `listener` with the receiver after each call of `target[name]`, until `signal` aborts. */
export function watchMethod<Name extends string, Target extends Record<Name, (...args: never[]) => unknown>>(
  target: Target,
  name: Name,
  listener: (receiver: Target) => void,
  signal: AbortSignal,
): void {
  const original = target[name];
  const wrapper = new Proxy(original, {
    apply(method, receiver, args) {
      const result = Reflect.apply(method, receiver, args);
      if (!signal.aborted) {
        listener(receiver);
      }
      return result;
    },
  });
  target[name] = wrapper;
  addAbortListener(signal, () => {
    // Restoring `original` would also remove a wrapper that the site has added since.
    if (target[name] === wrapper) {
      target[name] = original;
    }
  });
}
