import type { FamilyRecords } from '../src/domain';
import type { AppServices } from '../src/services/types';
import { createAppStore } from '../src/store/createAppStore';

/** Fills empty storage through the real store, so the result is in the current format. */
export async function seedStorage(
  services: AppServices,
  parentCode: string,
  records: FamilyRecords,
): Promise<void> {
  const { loadData, createParentCode, replaceWithBackup } = createAppStore(services).getState();
  await loadData();
  await createParentCode(parentCode);
  await replaceWithBackup(records);
}
