type Operation = 'read' | 'write';

/** A key-value store that outlives a relaunch, and can be made slow or failing. */
export class FakeStorage {
  readonly items = new Map<string, string>();
  private faults: { operation: Operation; keys: RegExp }[] = [];
  private gate = Promise.resolve();

  /** Makes reads, or writes and removals, of matching keys throw until `mend`. */
  fail(operation: Operation, keys = /./) {
    this.faults.push({ operation, keys });
  }

  mend() {
    this.faults = [];
  }

  /** Holds every call until the returned function is called. */
  hold() {
    let release = () => {};
    this.gate = new Promise((resolve) => (release = resolve));
    return release;
  }

  /** Everything stored, as one text to search. */
  contents() {
    return [...this.items.values()].join('\n');
  }

  reset() {
    this.items.clear();
    this.mend();
    this.gate = Promise.resolve();
  }

  /** One run of the app's access to the store. `alive` never settles once that run is killed. */
  connect(alive: () => Promise<void>, folder = '') {
    const reach = async (operation: Operation, key: string) => {
      await this.gate;
      await alive();
      if (this.faults.some((fault) => fault.operation === operation && fault.keys.test(key))) {
        throw new Error(`Could not ${operation} ${key}`);
      }
      return this.items;
    };
    return {
      get: async (key: string) => (await reach('read', key)).get(folder + key) ?? null,
      set: async (key: string, value: string) =>
        void (await reach('write', key)).set(folder + key, value),
      remove: async (key: string) => void (await reach('write', key)).delete(folder + key),
      keys: async () =>
        [...(await reach('read', '')).keys()]
          .filter((key) => key.startsWith(folder))
          .map((key) => key.slice(folder.length)),
    };
  }
}

type Connection = ReturnType<FakeStorage['connect']>;

export function asyncStorageModule({ get, set, remove, keys }: Connection) {
  const storage = {
    getItem: get,
    setItem: set,
    removeItem: remove,
    getAllKeys: keys,
    multiGet: (names: string[]) => Promise.all(names.map(async (key) => [key, await get(key)])),
    multiSet: (pairs: [string, string][]) => Promise.all(pairs.map((pair) => set(...pair))),
    multiRemove: (names: string[]) => Promise.all(names.map(remove)),
  };
  return { __esModule: true, default: storage };
}

export function secureStoreModule({ get, set, remove }: Connection) {
  return { getItemAsync: get, setItemAsync: set, deleteItemAsync: remove };
}
