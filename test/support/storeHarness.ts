import { setImmediate } from 'node:timers/promises';

import { seedStorage } from '../../dev/seedStorage';
import { EMPTY_RECORDS, type FamilyRecords } from '../../src/domain';
import { createAppStore } from '../../src/store/createAppStore';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

export const PARENT_CODE = '1234';

export type TestStore = Awaited<ReturnType<typeof loadStore>>;

/** Returns services whose storage holds `records` and `PARENT_CODE`. */
export async function createSeededServices(
  records: FamilyRecords,
  services = createFakeServices(),
) {
  await seedStorage(services, PARENT_CODE, records);
  return restartServices(services);
}

export function restartServices(services: FakeServices): FakeServices {
  return { ...services, storage: services.storage.restartProcess() };
}

export async function loadStore(services: FakeServices) {
  const { getState } = createAppStore(services);
  await getState().loadData();
  return {
    services,
    get state() {
      return getState();
    },
  };
}

export async function startStore(records = EMPTY_RECORDS, services?: FakeServices) {
  return loadStore(await createSeededServices(records, services));
}

export async function startParentStore(records = EMPTY_RECORDS, services?: FakeServices) {
  const store = await startStore(records, services);
  await store.state.submitParentCode(PARENT_CODE);
  return store;
}

/** Lets writes that are already queued settle. It requests no save itself. */
export function flushPromises(): Promise<void> {
  return setImmediate();
}

export async function restartStore({ services }: TestStore) {
  await flushPromises();
  return loadStore(restartServices(services));
}

/** For tests that inject faults, which `logError` reports. */
export function silenceLoggedErrors(): void {
  beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));
}
