import { createStore, type PrimitiveAtom } from 'jotai';
import type { KeyValueStorage, Unsubscribe } from '@/device/types';
import type { Store } from '@/store/types';
import { decodeStoredValue, encodeStoredValue } from './storedFormat';
import { createTaskQueue } from './taskQueue';

export type Persistence = ReturnType<typeof createPersistence>;

/** Mirrors an atom in the device's storage. Unbinding restores its initial value. */
export function createPersistence(
  store: Store,
  storage: KeyValueStorage,
  onWriteError: () => void,
) {
  const enqueueTask = createTaskQueue();

  // Writes run in order, so the queue never drops a change before the snapshot
  // that includes it is stored.
  function enqueueWrite(write: () => Promise<unknown>): Promise<void> {
    return enqueueTask(write).then(() => undefined, onWriteError);
  }

  function writeValue(key: string, value: unknown) {
    void enqueueWrite(() =>
      value === undefined
        ? storage.removeItem(key)
        : storage.setItem(key, encodeStoredValue(value)),
    );
  }

  async function readValue<Value>(key: string) {
    return decodeStoredValue<Value>(
      await storage.getItem(key).catch(() => null),
    );
  }

  async function listKeys(prefix: string) {
    return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  function trackAtom<Value>(
    target: PrimitiveAtom<Value>,
    storedValue: Value | undefined,
    onChange: (value: Value, previous: Value) => void,
  ): Unsubscribe {
    // `store` may hold a guest's input, which must not reach the next account.
    const initialValue = createStore().get(target);
    let previous = storedValue ?? store.get(target);
    store.set(target, previous);
    const unsubscribe = store.sub(target, () => {
      const value = store.get(target);
      onChange(value, previous);
      previous = value;
    });
    return () => {
      unsubscribe();
      store.set(target, initialValue);
    };
  }

  return {
    async bindValue<Value>(key: string, target: PrimitiveAtom<Value>) {
      return trackAtom(target, await readValue<Value>(key), value =>
        writeValue(key, value),
      );
    },
    /** Stores each entry under its own key, so one change is one small write. */
    async bindMap<Value>(
      prefix: string,
      target: PrimitiveAtom<ReadonlyMap<string, Value>>,
    ) {
      const storedMap = new Map<string, Value>();
      const keys = await listKeys(prefix).catch(() => []);
      await Promise.all(
        keys.map(async key => {
          const value = await readValue<Value>(key);
          if (value !== undefined) {
            storedMap.set(key.slice(prefix.length), value);
          }
        }),
      );
      return trackAtom(target, storedMap, (map, previousMap) => {
        for (const id of new Set([...map.keys(), ...previousMap.keys()])) {
          if (map.get(id) !== previousMap.get(id)) {
            writeValue(prefix + id, map.get(id));
          }
        }
      });
    },
    /** False when the storage cannot be read. */
    isEmpty: () =>
      storage.getAllKeys().then(
        keys => keys.length === 0,
        () => false,
      ),
    removeKeys: (prefix: string) =>
      enqueueWrite(async () =>
        Promise.all(
          (await listKeys(prefix)).map(key => storage.removeItem(key)),
        ),
      ),
  };
}
