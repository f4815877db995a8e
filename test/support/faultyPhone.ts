import { MemoryExchange, MemoryFolders } from './memoryExchange';
import { MemoryFiles } from './memoryFiles';
import { MemoryKeyStore } from './memoryKeys';

/** Android writes a larger value, and then cannot read it. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;
/** iOS keeps values up to this length in a manifest, which it caches and saves whole. */
const INLINE_LENGTH = 1024;

export const FAULTS = ['fails', 'fails twice', 'happens but reports failure', 'stops the app'];

/** Counts storage and file steps, and spoils the chosen one. */
class Steps {
  count = 0;
  plan = undefined;

  spoil(step, fault) {
    this.count = 0;
    this.plan = { step, fault };
  }

  async take(effect) {
    const since = this.count++ - (this.plan?.step ?? Infinity);
    const fault = this.plan?.fault;
    const lasts = { 'fails twice': 2, 'stops the app': Infinity }[fault] ?? 1;
    if (since < 0 || since >= lasts) return effect();
    if (fault === 'happens but reports failure') await effect();
    throw new Error(`This step ${fault}.`);
  }
}

/** AsyncStorage at its worst: Android's size limits with iOS's key-by-key, cached writes. */
class HarshStorage {
  disk = new Map();
  /** Small values whose write failed: they read back, and are saved along with the next write. */
  cached = new Map();
  capacity = 6 * 1024 * 1024;

  constructor(steps) {
    this.steps = steps;
  }

  get usedBytes() {
    return [...this.disk.values()].reduce((sum, bytes) => sum + bytes.length, 0);
  }

  saveManifest() {
    for (const [key, bytes] of this.cached) this.disk.set(key, bytes);
    this.cached.clear();
  }

  getAllKeys() {
    return this.steps.take(() => [...new Set([...this.disk.keys(), ...this.cached.keys()])]);
  }

  multiGet(keys) {
    return this.steps.take(() =>
      keys.map((key) => {
        const bytes = this.cached.get(key) ?? this.disk.get(key);
        if (bytes?.length > MAX_VALUE_BYTES) throw new Error('Row too big for the CursorWindow.');
        return [key, bytes?.toString() ?? null];
      }),
    );
  }

  /** Carries on past a key that fails, as iOS does. */
  async eachInTurn(items, write) {
    const errors = [];
    for (const item of items) await write(item).catch((error) => errors.push(error));
    if (errors.length > 0) throw errors[0];
  }

  multiSet(pairs) {
    return this.eachInTurn(pairs, async ([key, value]) => {
      const bytes = Buffer.from(value);
      const growth = bytes.length - (this.disk.get(key)?.length ?? 0);
      if (this.usedBytes + growth > this.capacity) throw new Error('The database is full.');
      const inline = value.length <= INLINE_LENGTH;
      if (inline) this.cached.set(key, bytes);
      await this.steps.take(() => (inline ? this.saveManifest() : this.disk.set(key, bytes)));
    });
  }

  multiRemove(keys) {
    return this.eachInTurn(keys, (key) =>
      this.steps.take(() => {
        this.saveManifest();
        this.disk.delete(key);
      }),
    );
  }
}

function inSteps(target, steps) {
  return new Proxy(target, {
    get(_, name) {
      if (typeof target[name] !== 'function' || name === 'bytesAt') return target[name];
      return async (...args) => {
        const result = await steps.take(() => target[name](...args));
        return name.startsWith('open') ? inSteps(result, steps) : result;
      };
    },
  });
}

/** Ports for `createPhone`, in which any storage or file step can be made to go wrong. */
export function faultyPorts() {
  const steps = new Steps();
  const storage = new HarshStorage(steps);
  const files = new MemoryFiles();
  return {
    steps,
    storage,
    files: inSteps(files, steps),
    exchange: new MemoryExchange(files),
    folders: inSteps(new MemoryFolders(files), steps),
    keyStore: inSteps(new MemoryKeyStore(), steps),
    /** Ends the process: the fault is over, and whatever was only cached is gone. */
    endProcess() {
      steps.plan = undefined;
      storage.cached.clear();
    },
  };
}
