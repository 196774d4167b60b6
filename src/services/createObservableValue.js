/** A value whose listeners are called on subscription and on each change. */
export function createObservableValue(initialValue) {
  const listeners = new Set();
  let value = initialValue;

  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(value);
      return () => {
        listeners.delete(listener);
      };
    },
    setValue(nextValue) {
      if (nextValue !== value) {
        value = nextValue;
        listeners.forEach(listener => listener(value));
      }
    },
  };
}
