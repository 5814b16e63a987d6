import type { FamilyRecords } from '../domain';
import { logError } from '../services/logError';
import { type Collection, getChangedCollections } from './collections';
import { getCorruptKey, getDataKey, isDataKey, isGenerationKey, MANIFEST_KEY } from './keys';
import { type Manifest, STORAGE_FORMAT_VERSION } from './manifest';
import type { StorageSnapshot } from './readSnapshot';
import type { StorageClient } from './StorageClient';

/** Writes records on top of a loaded snapshot. Calls must not overlap. */
export class RecordWriter {
  private records: FamilyRecords;
  private generationId?: string;
  private unreadableKeys: string[];
  private readonly corruptValues: Map<string, string>;
  private readonly unsavedCollections = new Map<string, Collection>();
  private isManifestUncertain = false;
  // True at first, because a killed replacement leaves the keys of its generation behind.
  private needsCleanup = true;

  constructor(
    private readonly client: StorageClient,
    private readonly createId: () => string,
    snapshot: StorageSnapshot,
  ) {
    this.records = snapshot.records;
    this.generationId = snapshot.generationId;
    this.unreadableKeys = snapshot.unreadableDataKeys;
    this.corruptValues = new Map(snapshot.corruptValues);
  }

  /** Writes the collections that changed, and any that an earlier call failed to write. */
  async saveRecords(records: FamilyRecords): Promise<void> {
    for (const [path, collection] of getChangedCollections(records, this.records)) {
      this.unsavedCollections.set(path, collection);
    }
    this.records = records;
    const generationId = await this.prepareGeneration();

    const errors: unknown[] = [];
    for (const [path, collection] of this.unsavedCollections) {
      try {
        await this.client.writeValue(getDataKey(generationId, path), JSON.stringify(collection));
        this.unsavedCollections.delete(path);
      } catch (error) {
        // One failing key must not keep the others from being saved.
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
  }

  /** Atomic: after a failure or a kill, storage holds all the old records or all the new. */
  async replaceRecords(
    records: FamilyRecords,
    { keepsUnreadableKeys }: { keepsUnreadableKeys: boolean },
  ): Promise<void> {
    await this.prepareGeneration();
    const generationId = await this.switchGeneration(
      records,
      keepsUnreadableKeys ? this.unreadableKeys : [],
    );
    await this.removeOtherGenerations(generationId);
  }

  /** Completes any repair that must precede a write, and returns the generation to write to. */
  private async prepareGeneration(): Promise<string> {
    await this.moveCorruptValues();
    const generationId =
      this.generationId ?? (await this.switchGeneration(this.records, this.unreadableKeys));
    await this.restoreManifest();
    if (this.needsCleanup) await this.removeOtherGenerations(generationId);
    return generationId;
  }

  private async moveCorruptValues(): Promise<void> {
    for (const [dataKey, text] of this.corruptValues) {
      await this.client.writeValue(getCorruptKey(dataKey, this.createId()), text);
      await this.client.removeKeys((key) => key === dataKey);
      this.corruptValues.delete(dataKey);
    }
  }

  private async switchGeneration(
    records: FamilyRecords,
    unreadableKeys: string[],
  ): Promise<string> {
    const generationId = this.createId();
    this.needsCleanup = true;
    await this.writeGeneration(generationId, records);
    try {
      await this.writeManifest(generationId, unreadableKeys);
    } catch (error) {
      // Even if this write fails too, it replaces the value that iOS keeps in memory.
      await this.restoreManifest().catch(logError);
      throw error;
    }

    this.generationId = generationId;
    this.records = records;
    this.unreadableKeys = unreadableKeys;
    this.unsavedCollections.clear();
    return generationId;
  }

  private async writeGeneration(generationId: string, records: FamilyRecords): Promise<void> {
    try {
      for (const [path, collection] of getChangedCollections(records)) {
        await this.client.writeValue(getDataKey(generationId, path), JSON.stringify(collection));
      }
    } catch (error) {
      // The usual cause is a full disk, so the incomplete generation's space is freed at once.
      await this.client.removeKeys((key) => isGenerationKey(key, generationId)).catch(logError);
      throw error;
    }
  }

  private async writeManifest(generationId: string, unreadableKeys: string[]): Promise<void> {
    const manifest: Manifest = {
      formatVersion: STORAGE_FORMAT_VERSION,
      generationId,
      unreadableKeys,
    };
    // iOS keeps a small value in memory when its write fails, and persists it with a later write.
    this.isManifestUncertain = true;
    await this.client.writeValue(MANIFEST_KEY, JSON.stringify(manifest));
    this.isManifestUncertain = false;
  }

  /** After a failed manifest write, names the current generation again. */
  private async restoreManifest(): Promise<void> {
    if (this.isManifestUncertain && this.generationId) {
      await this.writeManifest(this.generationId, this.unreadableKeys);
    }
  }

  /** A failure costs only space, until the next launch tries again. */
  private async removeOtherGenerations(generationId: string): Promise<void> {
    const isObsolete = (key: string): boolean =>
      isDataKey(key) && !isGenerationKey(key, generationId) && !this.unreadableKeys.includes(key);
    await this.client.removeKeys(isObsolete).catch(logError);
    this.needsCleanup = false;
  }
}
