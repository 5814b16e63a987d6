import { getLocalDay } from '../src/domain';
import type { AppServices } from '../src/services/types';
import { getZonedTime } from '../src/store/time';
import { buildDemoFamily } from './demoFamily';
import { createMemoryStorage, createPrefixedStorage } from './demoStorage';
import { generateHistory, historyProfiles } from './generateHistory';
import { seedStorage } from './seedStorage';

export const DEMO_PARENT_CODE = '1234';

/** `demoName` is the name of a history profile; any other value opens the demo family. */
export async function createDemoServices(
  baseServices: AppServices,
  demoName: string,
): Promise<AppServices> {
  const profile = historyProfiles.find(({ name }) => name === demoName);
  // A long history exceeds the storage quota of a browser and of Expo Go.
  const storage = profile
    ? createMemoryStorage()
    : createPrefixedStorage(baseServices.storage, 'demo/');
  const services = { ...baseServices, storage };

  if ((await storage.getAllKeys()).length === 0) {
    const today = getLocalDay(getZonedTime(services.clock));
    const records = profile ? generateHistory(profile, today) : buildDemoFamily(today);
    await seedStorage(services, DEMO_PARENT_CODE, records);
  }
  return services;
}
