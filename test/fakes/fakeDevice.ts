/** What a phone keeps across restarts: its storage and its keychain. */
export function createDisk(values = {}, secret = null) {
  return { values: new Map(Object.entries(values)), secret };
}

function createEmitter() {
  const listeners = new Set();
  return {
    emit: value => listeners.forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** An in-memory `Device` for one run of the app. Tests operate its `controls`. */
export function createFakeDevice({
  disk = createDisk(),
  isOnline = true,
} = {}) {
  const motion = createEmitter();
  const controls = {
    /** Writes beyond this count never finish, as if the app had been killed. */
    remainingWriteCount: Infinity,
    isKeptAwake: false,
    emitMotion: motion.emit,
  };

  async function writeToDisk(write) {
    if (controls.remainingWriteCount === 0) {
      await new Promise(() => {});
    }
    controls.remainingWriteCount -= 1;
    write();
  }

  return {
    controls,
    keychain: {
      getSecret: async () => disk.secret,
      setSecret: secret => writeToDisk(() => (disk.secret = secret)),
      clearSecret: () => writeToDisk(() => (disk.secret = null)),
    },
    storage: {
      getItem: async key => disk.values.get(key) ?? null,
      setItem: (key, value) => writeToDisk(() => disk.values.set(key, value)),
      removeItem: key => writeToDisk(() => disk.values.delete(key)),
      getAllKeys: async () => [...disk.values.keys()],
    },
    subscribeToConnectivity(listener) {
      listener(isOnline);
      return () => {};
    },
    subscribeToMotion: motion.subscribe,
    setKeepAwake(isEnabled) {
      controls.isKeptAwake = isEnabled;
    },
    getAppVersion: () => '1.0.0',
    getSystemDescription: () => 'Fake device',
    shareText: async () => {},
    shareJsonFile: async () => {},
    pickPhoto: async () => null,
    captureScreen: async () => 'data:image/png;base64,',
    WebPage: () => null,
    SheetTextInput: () => null,
  };
}
