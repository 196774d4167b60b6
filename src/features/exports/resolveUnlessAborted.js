/** Settles like `promise`, or resolves null as soon as `signal` aborts. */
export function resolveUnlessAborted(promise, signal) {
  const abortPromise = new Promise(resolve =>
    signal.addEventListener('abort', () => resolve(null)),
  );
  return Promise.race([promise, abortPromise]);
}
