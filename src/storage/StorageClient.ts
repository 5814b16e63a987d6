import { logError } from '../services/logError';
import type { KeyValueStorage } from '../services/types';

// Android's CursorWindow cannot read back a row above 2 MB, although the write succeeds.
export const MAX_VALUE_BYTES = 2_000_000;
const MAX_BYTES_PER_UTF16_UNIT = 3;

function assertReadableSize(key: string, value: string): void {
  if (value.length * MAX_BYTES_PER_UTF16_UNIT <= MAX_VALUE_BYTES) return;
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new Error(`Value for key ${key} is ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`);
  }
}

/** Wraps AsyncStorage with the precautions that its Android and iOS implementations need. */
export class StorageClient {
  private knownKeys?: Set<string>;

  constructor(private readonly storage: KeyValueStorage) {}

  /** Asks the device once per launch: iOS drops a key from its list after a failed read. */
  async listKeys(): Promise<string[]> {
    this.knownKeys ??= new Set(await this.storage.getAllKeys());
    return [...this.knownKeys];
  }

  /** Omits each key whose read fails. A listed key that reads as null is a failed read. */
  async readValues(keys: readonly string[]): Promise<Map<string, string>> {
    const values = new Map<string, string>();
    if (keys.length === 0) return values;
    try {
      for (const [key, value] of await this.storage.multiGet(keys)) {
        if (typeof value === 'string') values.set(key, value);
      }
    } catch (error) {
      if (keys.length > 1) return this.readValuesSeparately(keys);
      logError(error);
    }
    return values;
  }

  async writeValue(key: string, value: string): Promise<void> {
    assertReadableSize(key, value);
    // Added first, because a write that reports failure may still have created the key.
    this.knownKeys?.add(key);
    await this.storage.setItem(key, value);
  }

  async removeKeys(predicate: (key: string) => boolean): Promise<void> {
    const keys = (await this.listKeys()).filter(predicate);
    if (keys.length === 0) return;
    await this.storage.multiRemove(keys);
    for (const key of keys) this.knownKeys?.delete(key);
  }

  /** One unreadable key rejects a whole batch. */
  private async readValuesSeparately(keys: readonly string[]): Promise<Map<string, string>> {
    const entries: [string, string][] = [];
    for (const key of keys) entries.push(...(await this.readValues([key])));
    return new Map(entries);
  }
}
