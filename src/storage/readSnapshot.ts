import * as v from 'valibot';

import {
  EMPTY_RECORDS,
  type FamilyRecords,
  groupByKey,
  mergeRecords,
  type Settings,
  settingsSchema,
} from '../domain';
import { assembleRecords, type Collection, parseCollection } from './collections';
import { isDataKey, isGenerationKey, MANIFEST_KEY, parseDataKey, SETTINGS_KEY } from './keys';
import { type Manifest, manifestSchema, STORAGE_FORMAT_VERSION } from './manifest';
import type { StorageClient } from './StorageClient';

export interface StorageSnapshot {
  records: FamilyRecords;
  settings?: Settings;
  /** The generation that holds exactly `records`. Undefined when a new one must be written. */
  generationId?: string;
  /** The text of each unparseable collection, by key. */
  corruptValues: Map<string, string>;
  unreadableDataKeys: string[];
  /** True when a read failed that a parent has not already chosen to continue without. */
  hasReadFailure: boolean;
}

export const EMPTY_SNAPSHOT: StorageSnapshot = {
  records: EMPTY_RECORDS,
  corruptValues: new Map(),
  unreadableDataKeys: [],
  hasReadFailure: false,
};

function parseJsonValue<Output>(
  schema: v.GenericSchema<unknown, Output>,
  text: string | undefined,
): Output | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : undefined;
}

/** Returns undefined for a manifest that is missing, unparseable or names no stored generation. */
function parseManifest(text: string | undefined, keys: readonly string[]): Manifest | undefined {
  const manifest = parseJsonValue(manifestSchema, text);
  if (!manifest) return undefined;
  if (manifest.formatVersion > STORAGE_FORMAT_VERSION) {
    throw new Error(
      `Stored formatVersion is ${manifest.formatVersion}; the maximum is ${STORAGE_FORMAT_VERSION}`,
    );
  }
  return keys.some((key) => isGenerationKey(key, manifest.generationId)) ? manifest : undefined;
}

/** With no manifest, every generation is selected. */
function selectDataKeys(keys: readonly string[], manifest?: Manifest): string[] {
  if (!manifest) return keys.filter(isDataKey);
  return keys.filter(
    (key) => isGenerationKey(key, manifest.generationId) || manifest.unreadableKeys.includes(key),
  );
}

function parseGenerations(values: Map<string, string>): {
  generations: FamilyRecords[];
  corruptValues: Map<string, string>;
} {
  const entries: [string, Collection][] = [];
  const corruptValues = new Map<string, string>();
  for (const [key, text] of values) {
    const collection = parseCollection(text);
    if (collection) entries.push([key, collection]);
    else corruptValues.set(key, text);
  }
  const entriesByGeneration = groupByKey(entries, ([key]) => parseDataKey(key).generationId);
  return { generations: [...entriesByGeneration.values()].map(assembleRecords), corruptValues };
}

/** Reads everything that is readable and writes nothing. Rejects if no key can be interpreted. */
export async function readSnapshot(client: StorageClient): Promise<StorageSnapshot> {
  const keys = await client.listKeys();
  const headerKeys = keys.filter((key) => key === SETTINGS_KEY || key === MANIFEST_KEY);
  const headerValues = await client.readValues(headerKeys);
  const manifest = parseManifest(headerValues.get(MANIFEST_KEY), keys);

  const dataKeys = selectDataKeys(keys, manifest);
  const dataValues = await client.readValues(dataKeys);
  const { generations, corruptValues } = parseGenerations(dataValues);
  const [firstGeneration = EMPTY_RECORDS, ...otherGenerations] = generations;

  const unreadableDataKeys = dataKeys.filter((key) => !dataValues.has(key));
  const hasReadFailure =
    headerValues.size < headerKeys.length ||
    unreadableDataKeys.some((key) => !manifest?.unreadableKeys.includes(key));

  return {
    records: otherGenerations.reduce(
      (merged, other) => mergeRecords(merged, other).records,
      firstGeneration,
    ),
    settings: parseJsonValue(settingsSchema, headerValues.get(SETTINGS_KEY)),
    generationId:
      hasReadFailure || otherGenerations.length > 0 ? undefined : manifest?.generationId,
    corruptValues,
    unreadableDataKeys,
    hasReadFailure,
  };
}
