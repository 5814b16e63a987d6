import type { KeyValueStorage } from '../../src/services/types';

export type StoragePlatform = 'android' | 'ios';

const ANDROID_MAX_READABLE_BYTES = 2 * 1024 * 1024;
const IOS_MAX_INLINE_LENGTH = 1024;

/** AsyncStorage 2.2 as it behaves on a phone, with injectable faults. */
export class FakeStorage implements KeyValueStorage {
  /** Every write fails while this is true. */
  isDiskFull = false;
  /** A write fails if it would take the total length of the values above this. */
  capacity = Infinity;
  failsToListKeys = false;
  readonly unreadableKeys = new Set<string>();
  readonly unwritableKeys = new Set<string>();
  /** The key of each attempted write or removal, in order. */
  readonly mutatedKeys: string[] = [];

  // iOS only: values of failed writes, and keys of failed reads. Both are lost at a restart.
  private readonly cachedValues = new Map<string, string>();
  private readonly droppedKeys = new Set<string>();

  private remainingMutationCount = Infinity;
  private notifyKilled?: () => void;

  constructor(
    readonly platform: StoragePlatform = 'android',
    readonly disk = new Map<string, string>(),
  ) {}

  /** Returns the storage that a new process would see, with no fault injected. */
  restartProcess(): FakeStorage {
    return new FakeStorage(this.platform, new Map(this.disk));
  }

  /** Lets `mutationCount` more atomic mutations through. The next one resolves this and hangs. */
  killAfter(mutationCount: number): Promise<void> {
    this.remainingMutationCount = mutationCount;
    return new Promise((resolve) => (this.notifyKilled = resolve));
  }

  async getAllKeys(): Promise<string[]> {
    if (this.failsToListKeys) throw new Error('FakeStorage: getAllKeys failed');
    return [...this.disk.keys()].filter((key) => !this.droppedKeys.has(key));
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    // The real multiGet is deferred, so it can run after a later write.
    await Promise.resolve();
    const failedKeys = keys.filter((key) => this.isUnreadable(key));
    if (failedKeys.length > 0) {
      if (this.platform === 'ios') for (const key of failedKeys) this.droppedKeys.add(key);
      throw new Error(`FakeStorage: read failed for keys ${failedKeys.join(', ')}`);
    }
    return keys.map((key) => [
      key,
      this.droppedKeys.has(key) ? null : (this.cachedValues.get(key) ?? this.disk.get(key) ?? null),
    ]);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isKilledAtMutation()) return new Promise(() => {});
    this.mutatedKeys.push(key);
    if (this.isUnwritable(key, value)) {
      if (this.platform === 'ios') this.cachedValues.set(key, value);
      throw new Error(`FakeStorage: write failed for key ${key}`);
    }
    this.cachedValues.delete(key);
    this.persistIosKeyList();
    this.disk.set(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    // One transaction on Android; one file after another on iOS.
    const batches = this.platform === 'android' ? [keys] : keys.map((key) => [key]);
    for (const batch of batches) {
      if (this.isKilledAtMutation()) return new Promise(() => {});
      for (const key of batch) {
        this.mutatedKeys.push(key);
        this.cachedValues.delete(key);
        this.disk.delete(key);
      }
    }
    this.persistIosKeyList();
  }

  private isKilledAtMutation(): boolean {
    this.remainingMutationCount -= 1;
    if (this.remainingMutationCount < 0) this.notifyKilled?.();
    return this.remainingMutationCount < 0;
  }

  private isUnreadable(key: string): boolean {
    if (this.droppedKeys.has(key)) return false;
    if (this.unreadableKeys.has(key)) return true;
    const value = this.disk.get(key) ?? '';
    return this.platform === 'android' && Buffer.byteLength(value) > ANDROID_MAX_READABLE_BYTES;
  }

  private isUnwritable(key: string, value: string): boolean {
    if (this.isDiskFull || this.unwritableKeys.has(key)) return true;
    if (this.capacity === Infinity) return false;
    const values = [...new Map(this.disk).set(key, value).values()];
    return values.reduce((total, { length }) => total + length, 0) > this.capacity;
  }

  /** iOS saves its key list and small values in one file, so any write persists all of them. */
  private persistIosKeyList(): void {
    for (const key of this.droppedKeys) this.disk.delete(key);
    this.droppedKeys.clear();
    for (const [key, value] of this.cachedValues) {
      if (value.length <= IOS_MAX_INLINE_LENGTH) this.disk.set(key, value);
    }
  }
}
