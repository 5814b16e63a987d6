import type { FamilyRecords, Settings } from '../domain';
import { createTaskQueue } from '../services/taskQueue';
import type { KeyValueStorage } from '../services/types';
import { isCorruptKey, isDataKey, MANIFEST_KEY, SETTINGS_KEY } from './keys';
import { EMPTY_SNAPSHOT, readSnapshot, type StorageSnapshot } from './readSnapshot';
import { RecordWriter } from './RecordWriter';
import { StorageClient } from './StorageClient';

/** The store's interface to storage. */
export class Repository {
  // AsyncStorage defers multiGet, so without one queue a read could run after a later write.
  private readonly enqueueTask = createTaskQueue();
  private readonly client: StorageClient;
  private writer?: RecordWriter;

  constructor(
    storage: KeyValueStorage,
    private readonly createId: () => string,
  ) {
    this.client = new StorageClient(storage);
  }

  loadSnapshot(): Promise<StorageSnapshot> {
    return this.enqueueTask(() => readSnapshot(this.client));
  }

  /** Until this is called every write is refused, so a failed load cannot overwrite data. */
  enableWrites(snapshot: StorageSnapshot): void {
    this.writer = new RecordWriter(this.client, this.createId, snapshot);
  }

  saveRecords(records: FamilyRecords): Promise<void> {
    return this.enqueueWrite((writer) => writer.saveRecords(records));
  }

  replaceRecords(records: FamilyRecords, options: { keepsUnreadableKeys: boolean }): Promise<void> {
    return this.enqueueWrite((writer) => writer.replaceRecords(records, options));
  }

  saveSettings(settings: Settings): Promise<void> {
    return this.enqueueWrite(() => this.client.writeValue(SETTINGS_KEY, JSON.stringify(settings)));
  }

  /** Not atomic, so the records must first be replaced with empty ones. */
  removeAllKeys(): Promise<void> {
    return this.enqueueWrite(async () => {
      this.enableWrites(EMPTY_SNAPSHOT);
      await this.client.removeKeys((key) => isDataKey(key) || isCorruptKey(key));
      await this.client.removeKeys((key) => key === MANIFEST_KEY);
      // Last, so that the parent code protects whatever a kill leaves behind.
      await this.client.removeKeys((key) => key === SETTINGS_KEY);
    });
  }

  private enqueueWrite(write: (writer: RecordWriter) => Promise<void>): Promise<void> {
    return this.enqueueTask(() => {
      if (!this.writer) throw new Error('Repository write requested before enableWrites');
      return write(this.writer);
    });
  }
}
