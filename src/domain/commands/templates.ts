import type { FolderFields, MissionFields, WishFields } from '../formSchemas';
import { findById, getFolders, getMissions, getWishes } from '../queries/lookups';
import type { FamilyRecords } from '../records';
import type { Mission, Wish } from '../schemas';
import { updateRecord } from './collections';
import type { CommandContext } from './context';
import { saveFolder, saveMission, saveWish } from './editors';

interface TemplateBase {
  id: string;
  folder: { id: string; name: string };
}

/** A built-in mission or wish, with its text in the device's language. */
export type LocalizedTemplate =
  | (TemplateBase & { kind: 'mission'; fields: Omit<MissionFields, 'folderId'> })
  | (TemplateBase & { kind: 'wish'; fields: Omit<WishFields, 'folderId'> });

function equalsIgnoringCase(left: string, right: string): boolean {
  return left.toLowerCase() === right.toLowerCase();
}

/** Fixed ids let the same template, added on two devices, merge into one record. */
function createFixedIdContext(context: CommandContext, id: string): CommandContext {
  return { ...context, createId: () => id };
}

export function isTemplatePresent(records: FamilyRecords, template: LocalizedTemplate): boolean {
  const items = template.kind === 'mission' ? getMissions(records) : getWishes(records);
  return items.some(
    ({ id, title }) => id === template.id || equalsIgnoringCase(title, template.fields.title),
  );
}

/** Reuses a live folder with the same id or name; otherwise restores or creates the folder `id`. */
function ensureFolder(
  records: FamilyRecords,
  context: CommandContext,
  id: string,
  fields: FolderFields,
): { records: FamilyRecords; folderId: string } {
  const folders = getFolders(records, fields.kind);
  const liveFolder =
    findById(folders, id) ?? folders.find(({ name }) => equalsIgnoringCase(name, fields.name));
  if (liveFolder) return { records, folderId: liveFolder.id };
  return {
    records: findById(records.folders, id)
      ? updateRecord(records, context, 'folders', id, { ...fields, deleted: false })
      : saveFolder(records, createFixedIdContext(context, id), fields),
    folderId: id,
  };
}

function addTemplate(
  previousRecords: FamilyRecords,
  context: CommandContext,
  template: LocalizedTemplate,
): FamilyRecords {
  const { id, kind, folder, fields } = template;
  const { records, folderId } = ensureFolder(previousRecords, context, folder.id, {
    name: folder.name,
    kind,
  });
  const collectionName = kind === 'mission' ? 'missions' : 'wishes';
  const deletedRecord = findById<Mission | Wish>(records[collectionName], id);

  if (deletedRecord?.title === fields.title) {
    return updateRecord(records, context, collectionName, id, {
      ...fields,
      folderId,
      deleted: false,
    });
  }
  // A record that was renamed before its deletion keeps its id, so its history keeps that title.
  const creationContext = deletedRecord ? context : createFixedIdContext(context, id);
  return kind === 'mission'
    ? saveMission(records, creationContext, { ...fields, folderId })
    : saveWish(records, creationContext, { ...fields, folderId });
}

export function addTemplates(
  records: FamilyRecords,
  context: CommandContext,
  templates: readonly LocalizedTemplate[],
): FamilyRecords {
  return templates
    .filter((template) => !isTemplatePresent(records, template))
    .reduce((result, template) => addTemplate(result, context, template), records);
}
