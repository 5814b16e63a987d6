import * as v from 'valibot';

export const STORAGE_FORMAT_VERSION = 1;

export const manifestSchema = v.object({
  formatVersion: v.number(),
  generationId: v.pipe(v.string(), v.nonEmpty()),
  /** Keys of earlier generations that could not be read. Each launch tries them again. */
  unreadableKeys: v.optional(v.array(v.string()), []),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;
