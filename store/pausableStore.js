/**
 * A view of `store` whose listeners run only while it is resumed. Its state is
 * always the current one. `resume()` returns the function that pauses it again.
 */
export function createPausableStore(store) {
  const listeners = new Set();

  function notifyListeners() {
    for (const listener of listeners) listener();
  }

  return {
    ...store,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    resume() {
      notifyListeners();
      return store.subscribe(notifyListeners);
    },
  };
}
