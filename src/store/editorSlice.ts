import * as domain from '../domain';
import type { SliceContext } from './types';

/** Parent-only edits. Each returns false, and changes nothing, outside parent mode. */
export interface EditorSlice {
  saveMember(fields: domain.MemberFields, id?: string): boolean;
  restoreMember(id: string): boolean;
  saveFolder(fields: domain.FolderFields, id?: string): boolean;
  saveMission(fields: domain.MissionFields, id?: string): boolean;
  saveWish(fields: domain.WishFields, id?: string): boolean;
  saveGoal(fields: domain.GoalFields, id?: string): boolean;
  completeGoal(id: string): boolean;
  reopenGoal(id: string): boolean;
  deleteRecord(collectionName: domain.FlatCollectionName, id: string): boolean;
  moveRecord(move: domain.RecordMove): boolean;
  addTemplates(templates: readonly domain.LocalizedTemplate[]): boolean;
}

export function createEditorSlice({ get }: SliceContext): EditorSlice {
  function bindCommand<Args extends unknown[]>(
    command: (
      records: domain.FamilyRecords,
      context: domain.CommandContext,
      ...args: Args
    ) => domain.FamilyRecords,
  ): (...args: Args) => boolean {
    return (...args) => {
      if (!get().checkParentMode() || get().blockingOperation) return false;
      // An edit that changes nothing is still accepted.
      get().runCommand((records, context) => command(records, context, ...args));
      return true;
    };
  }

  return {
    saveMember: bindCommand(domain.saveMember),
    restoreMember: bindCommand(domain.restoreMember),
    saveFolder: bindCommand(domain.saveFolder),
    saveMission: bindCommand(domain.saveMission),
    saveWish: bindCommand(domain.saveWish),
    saveGoal: bindCommand(domain.saveGoal),
    completeGoal: bindCommand(domain.completeGoal),
    reopenGoal: bindCommand(domain.reopenGoal),
    deleteRecord: bindCommand(domain.deleteRecord),
    moveRecord: bindCommand(domain.moveRecord),
    addTemplates: bindCommand(domain.addTemplates),
  };
}
