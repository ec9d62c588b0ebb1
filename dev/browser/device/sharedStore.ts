import type {Unsubscribe} from '../../../src/device/system';

interface SharedStore<State> {
  getState(): State;
  updateState(changes: Partial<State>): void;
  subscribe(listener: () => void): Unsubscribe;
}

/** State in localStorage, which survives a reload and which the panel and its iframe share. */
export const createSharedStore = <State extends object>(
  storageKey: string,
  defaultState: State,
): SharedStore<State> => {
  const loadState = (): State => ({
    ...defaultState,
    ...JSON.parse(localStorage.getItem(storageKey) ?? '{}'),
  });

  const listeners = new Set<() => void>();
  let state = loadState();

  const reloadState = (): void => {
    state = loadState();
    listeners.forEach(listener => listener());
  };

  window.addEventListener(
    'storage',
    event => event.key === storageKey && reloadState(),
  );

  return {
    getState: () => state,
    updateState(changes) {
      localStorage.setItem(storageKey, JSON.stringify({...state, ...changes}));
      reloadState();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
