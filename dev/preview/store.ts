/** An observable object, in the shape that `useSyncExternalStore` takes. */
export interface Store<State> {
  getState(): State;
  update(changes: Partial<State>): void;
  subscribe(listener: () => void): () => void;
}

export function createStore<State extends object>(initialState: State): Store<State> {
  const listeners = new Set<() => void>();
  let state = initialState;

  return {
    getState: () => state,

    update(changes) {
      state = { ...state, ...changes };
      for (const listener of listeners) listener();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
