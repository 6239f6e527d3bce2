/** Stand-ins for the phone's libraries, each written from its documentation and source. */

export function keychainLibrary() {
  const entries = new Map();
  return {
    entries,
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no biometrics' },
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    setGenericPassword: async (username, password, options) =>
      entries.set(options.service, { username, password, ...options }),
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
}

/** As strict as Android, where making a folder twice or removing a missing one fails. */
export function filesLibrary() {
  const paths = new Map();
  return {
    paths,
    Dirs: { CacheDir: '/cache' },
    FileSystem: {
      exists: async path => paths.has(path),
      async mkdir(path) {
        if (paths.has(path)) throw new Error('EEXIST');
        paths.set(path, 'folder');
      },
      async writeFile(path, data, encoding = 'utf8') {
        if (!paths.has(path.replace(/\/[^/]*$/, ''))) throw new Error('ENOENT');
        paths.set(path, Buffer.from(data, encoding).toString());
      },
      readFile: async (path, encoding) =>
        Buffer.from(paths.get(path)).toString(encoding),
      async unlink(path) {
        if (!paths.delete(path)) throw new Error('Failed to unlink');
        for (const inside of paths.keys())
          if (inside.startsWith(`${path}/`)) paths.delete(inside);
      },
    },
  };
}

/** A share sheet that the user closes, which is an error unless `failOnCancel` is off. */
export function shareLibrary(files) {
  const offered = [];
  return {
    offered,
    async open({ url, type, message, failOnCancel = true }) {
      const path = url && decodeURIComponent(new URL(url).pathname);
      offered.push(message ?? { path, type, content: files.paths.get(path) });
      if (failOnCancel) throw new Error('User did not share');
      return { success: false, dismissedAction: true };
    },
  };
}

/** iOS prompts once, and takes a badge only after a yes. */
export function notifeeLibrary(answer) {
  const system = { prompts: 0, badge: 0 };
  return {
    system,
    async requestPermission() {
      system.prompts = 1;
      return { authorizationStatus: answer === 'allow' ? 1 : 0 };
    },
    async setBadgeCount(count) {
      if (!system.prompts || answer !== 'allow')
        throw new Error('Notifications are not allowed for this application');
      system.badge = count;
    },
  };
}

export function keepAwakeLibrary() {
  const library = {
    awake: false,
    activateKeepAwake: () => (library.awake = true),
    deactivateKeepAwake: () => (library.awake = false),
  };
  return library;
}

/** A new listener hears the latest state, in which `isConnected` is null until it is known. */
export function netInfoLibrary() {
  const listeners = new Set();
  let state = { type: 'unknown', isConnected: null };
  const configuration = {
    reachabilityUrl: 'https://clients3.google.com/generate_204',
    reachabilityShouldRun: () => true,
  };
  return {
    configuration,
    configure: changes => Object.assign(configuration, changes),
    addEventListener(listener) {
      listeners.add(listener);
      listener(state);
      return () => listeners.delete(listener);
    },
    become(type) {
      state = {
        type,
        isConnected: type !== 'none',
        isInternetReachable: false,
      };
      listeners.forEach(listener => listener(state));
    },
  };
}

/** A picker in which the user chooses `file`. Closing it with none is an error. */
export const pickerLibrary = (file?) => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  async pick() {
    if (file) return [file];
    throw Object.assign(new Error('user canceled'), {
      code: 'OPERATION_CANCELED',
    });
  },
});
