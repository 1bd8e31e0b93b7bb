export interface FailureInjector<MethodName extends string> {
  rejectNextCall(methodName: MethodName, error?: Error): void;
  /** Throws the error queued for `methodName`, if any, and removes it from the queue. */
  throwIfRequested(methodName: MethodName): void;
}

export function createFailureInjector<MethodName extends string>(): FailureInjector<MethodName> {
  const errorsByMethod = new Map<MethodName, Error[]>();
  return {
    rejectNextCall(methodName, error = new Error(`Injected failure of ${methodName}`)) {
      errorsByMethod.set(methodName, [...(errorsByMethod.get(methodName) ?? []), error]);
    },
    throwIfRequested(methodName) {
      const error = errorsByMethod.get(methodName)?.shift();
      if (error) {
        throw error;
      }
    },
  };
}
