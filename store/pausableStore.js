import { createStore } from "zustand/vanilla";

/**
 * A view of `store` whose listeners run only while it is resumed. Its state is
 * always the current one. `resume()` returns the function that pauses it again.
 */
export function createPausableStore(store) {
  const mirror = createStore(() => store.getState());
  const updateMirror = () => mirror.setState(store.getState(), true);
  return {
    ...store,
    subscribe: mirror.subscribe,
    resume() {
      updateMirror();
      return store.subscribe(updateMirror);
    },
  };
}
