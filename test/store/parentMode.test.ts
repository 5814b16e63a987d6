import { LOCKOUT_DURATION_MS, PARENT_MODE_DURATION_MS } from '../../src/store/parentModeSlice';
import type { AppState } from '../../src/store/types';
import { buildCompletion, buildMember, buildRecords, buildRedemption } from '../builders';
import { buildFamily, homework, homeworkKey, iceCream, leo, sam, zooGoal } from '../sampleFamily';
import {
  PARENT_CODE,
  restartStore,
  startParentStore,
  startStore,
  type TestStore,
} from '../support/storeHarness';

async function submitWrongCodes(store: TestStore, attemptCount: number) {
  await Promise.all(
    Array.from({ length: attemptCount }, () => store.state.submitParentCode('0000')),
  );
}

describe('outside parent mode, the store refuses', () => {
  const redemption = buildRedemption(leo, iceCream);
  const records = buildFamily({
    completions: [buildCompletion(leo, homework, { status: 'pending' })],
    redemptions: [redemption],
  });
  const incomingRecords = buildRecords({ members: [buildMember()] });

  it.each<[string, (state: AppState) => unknown]>([
    ['decideCompletions', (state) => state.decideCompletions([homeworkKey], 'validated')],
    ['deleteCompletion', (state) => state.deleteCompletion(homeworkKey)],
    ['decideRedemption', (state) => state.decideRedemption(redemption, 'granted')],
    ['createExtraMission', (state) => state.createExtraMission(leo.id, homework)],
    ['saveMember', (state) => state.saveMember({ ...leo, role: 'adult' }, leo.id)],
    ['completeGoal', (state) => state.completeGoal(zooGoal.id)],
    ['deleteRecord', (state) => state.deleteRecord('missions', homework.id)],
    [
      'moveRecord',
      (state) => state.moveRecord({ collectionName: 'members', id: sam.id, targetIndex: 0 }),
    ],
    ['mergeBackup', (state) => state.mergeBackup(incomingRecords)],
    ['replaceWithBackup', (state) => state.replaceWithBackup(incomingRecords)],
  ])('%s', async (_name, runAction) => {
    const store = await startStore(records);
    const loadedRecords = store.state.records;
    expect(await runAction(store.state)).toBe(false);
    expect(store.state.records).toBe(loadedRecords);
  });
});

describe('parent mode', () => {
  it('lasts 5 minutes', async () => {
    const { state, services } = await startParentStore();
    services.clock.advanceBy(PARENT_MODE_DURATION_MS - 1);
    expect(state.checkParentMode()).toBe(true);
    services.clock.advanceBy(1);
    expect(state.checkParentMode()).toBe(false);
  });

  it('ends by the wall clock while the monotonic clock sleeps', async () => {
    const { state, services } = await startParentStore();
    services.clock.setWallTime('2027-01-21T19:00:00+01:00');
    expect(state.checkParentMode()).toBe(false);
  });

  it('ends by the monotonic clock when the wall clock is set back', async () => {
    const { state, services } = await startParentStore();
    services.clock.setWallTime('2020-01-01T00:00:00Z');
    services.clock.advanceBy(PARENT_MODE_DURATION_MS);
    expect(state.checkParentMode()).toBe(false);
  });

  it('ends at a restart', async () => {
    const { state } = await restartStore(await startParentStore());
    expect(state.checkParentMode()).toBe(false);
  });
});

describe('the lockout', () => {
  it('counts attempts across a restart', async () => {
    const firstLaunch = await startStore();
    await submitWrongCodes(firstLaunch, 4);
    const store = await restartStore(firstLaunch);
    await submitWrongCodes(store, 1);
    expect(store.state.checkLockout()).toBe(true);
  });

  it('resets its counter on a correct code', async () => {
    const store = await startStore();
    await submitWrongCodes(store, 4);
    await store.state.submitParentCode(PARENT_CODE);
    await submitWrongCodes(store, 4);
    expect(store.state.checkLockout()).toBe(false);
  });

  it('resets its counter when it ends', async () => {
    const store = await startStore();
    await submitWrongCodes(store, 5);
    store.services.clock.advanceBy(LOCKOUT_DURATION_MS);
    await submitWrongCodes(store, 4);
    expect(store.state.checkLockout()).toBe(false);
  });

  it('refuses the correct code, after a restart too', async () => {
    const store = await startStore();
    await submitWrongCodes(store, 5);
    expect(await (await restartStore(store)).state.submitParentCode(PARENT_CODE)).toBe(false);
  });

  it('lasts at most 60 seconds when the clock is set back before a restart', async () => {
    const firstLaunch = await startStore();
    await submitWrongCodes(firstLaunch, 5);
    firstLaunch.services.clock.setWallTime('2020-01-01T00:00:00Z');
    const { state, services } = await restartStore(firstLaunch);
    services.clock.advanceBy(LOCKOUT_DURATION_MS);
    expect(await state.submitParentCode(PARENT_CODE)).toBe(true);
  });
});

describe('changeParentCode', () => {
  it('refuses a wrong current code', async () => {
    const { state } = await startParentStore();
    expect(await state.changeParentCode('0000', '5678')).toBe(false);
  });

  it('draws a new salt', async () => {
    const store = await startParentStore();
    const previousSalt = store.state.settings?.salt;
    await store.state.changeParentCode(PARENT_CODE, PARENT_CODE);
    expect(store.state.settings?.salt).not.toBe(previousSalt);
  });

  it('treats leading zeros as part of the code', async () => {
    const { state } = await startParentStore();
    await state.changeParentCode(PARENT_CODE, '005678');
    expect(await state.submitParentCode('5678')).toBe(false);
    expect(await state.submitParentCode('005678')).toBe(true);
  });
});
