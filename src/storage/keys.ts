export const SETTINGS_KEY = 'settings';
export const MANIFEST_KEY = 'manifest';
const DATA_PREFIX = 'data/';
const CORRUPT_PREFIX = 'corrupt/';

/** `collectionPath` is `<name>` for a flat collection, or `<name>/<memberId>/<yyyy-MM>`. */
export function getDataKey(generationId: string, collectionPath: string): string {
  return `${DATA_PREFIX}${generationId}/${collectionPath}`;
}

export function parseDataKey(
  key: string,
): Record<'generationId' | 'collectionName' | 'memberId' | 'month', string> {
  const [, generationId = '', collectionName = '', memberId = '', month = ''] = key.split('/');
  return { generationId, collectionName, memberId, month };
}

export function isDataKey(key: string): boolean {
  return key.startsWith(DATA_PREFIX);
}

export function isGenerationKey(key: string, generationId: string): boolean {
  return key.startsWith(getDataKey(generationId, ''));
}

/** `copyId` keeps a second corruption of `dataKey` from overwriting the first copy. */
export function getCorruptKey(dataKey: string, copyId: string): string {
  return `${CORRUPT_PREFIX}${dataKey}/${copyId}`;
}

export function isCorruptKey(key: string): boolean {
  return key.startsWith(CORRUPT_PREFIX);
}
