/** Where fakes keep the state that iOS would keep: memory in tests, `localStorage` in the preview. */
export interface FakeStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

export interface StoredState<State> {
  get(): State;
  update(changes: Partial<State>): void;
}

export function createMemoryStorage(): FakeStorage {
  const items = new Map<string, string>();
  return {
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
  };
}

export function createStoredState<State extends object>(
  storage: FakeStorage,
  key: string,
  initialState: State,
): StoredState<State> {
  const storedJson = storage.getItem(key);
  let state: State = storedJson ? { ...initialState, ...JSON.parse(storedJson) } : initialState;
  return {
    get: () => state,
    update(changes) {
      state = { ...state, ...changes };
      storage.setItem(key, JSON.stringify(state));
    },
  };
}
