import { findCompletion, flattenRecords, getBalance } from '../../src/domain';
import { buildCompletion, buildMission, buildRedemption, TODAY } from '../builders';
import {
  buildEarlierPoints,
  buildFamily,
  homework,
  homeworkKey,
  iceCream,
  leo,
  running,
  sam,
} from '../sampleFamily';
import { getFigures } from '../support/figures';
import { flushPromises, restartStore, startParentStore, startStore } from '../support/storeHarness';

const pendingHomework = buildCompletion(leo, homework, { status: 'pending' });

it('writes one key for a completion', async () => {
  const store = await startStore(
    buildFamily({ completions: [buildCompletion(leo, homework, { day: '2026-12-01' })] }),
  );
  store.state.createCompletion(leo.id, homework.id);
  await flushPromises();
  expect(store.services.storage.mutatedKeys).toEqual([
    expect.stringContaining(`/completions/${leo.id}/2027-01`),
  ]);
});

it('writes nothing for an edit with no change', async () => {
  const store = await startParentStore(buildFamily());
  store.state.saveMember(leo, leo.id);
  await flushPromises();
  expect(store.services.storage.mutatedKeys).toEqual([]);
});

it('scenario 7: has its initial figures after 20 completions are each undone', async () => {
  const records = buildFamily({ completions: [buildEarlierPoints(40)] });
  const store = await startStore(records);
  for (let index = 0; index < 20; index += 1) {
    store.state.createCompletion(sam.id, running.id);
    store.state.undoLastAction();
  }
  const { state } = await restartStore(store);
  expect(flattenRecords(state.records).completions).toHaveLength(21);
  expect(getFigures(state.records, TODAY)).toEqual(getFigures(records, TODAY));
});

it('scenario 8: fills the day of the completion when it is approved a day later', async () => {
  const monday = buildCompletion(leo, homework, { day: '2027-01-18', status: 'pending' });
  const store = await startParentStore(buildFamily({ completions: [monday] }));
  store.services.clock.setWallTime('2027-01-19T08:00:00+01:00');
  store.state.decideCompletions([monday], 'validated');
  expect(flattenRecords(store.state.records).completions).toMatchObject([
    { day: '2027-01-18', status: 'validated' },
  ]);
});

describe('scenario 9: repricing while an item is pending', () => {
  it("pays the mission's points at the time of the completion", async () => {
    const store = await startParentStore(buildFamily({ completions: [pendingHomework] }));
    store.state.saveMission({ ...homework, folderId: undefined, points: 50 }, homework.id);
    store.state.decideCompletions([homeworkKey], 'validated');
    expect(getBalance(store.state.records, leo.id)).toBe(10);
  });

  it("charges the wish's cost at the time of the request", async () => {
    const redemption = buildRedemption(leo, iceCream);
    const store = await startParentStore(
      buildFamily({ completions: [buildEarlierPoints(40)], redemptions: [redemption] }),
    );
    store.state.saveWish({ ...iceCream, folderId: undefined, cost: 5 }, iceCream.id);
    store.state.decideRedemption(redemption, 'granted');
    expect(getBalance(store.state.records, leo.id)).toBe(10);
  });
});

describe('the undo of a decision', () => {
  async function approveHomework() {
    const store = await startParentStore(buildFamily({ completions: [pendingHomework] }));
    store.state.decideCompletions([homeworkKey], 'validated');
    return store;
  }

  it('stores the previous revision exactly', async () => {
    const store = await approveHomework();
    store.state.undoLastAction();
    expect(findCompletion((await restartStore(store)).state.records, homeworkKey)).toEqual(
      pendingHomework,
    );
  });

  it('does nothing after 5 seconds', async () => {
    const store = await approveHomework();
    store.services.clock.advanceBy(5000);
    store.state.undoLastAction();
    expect(getBalance(store.state.records, leo.id)).toBe(10);
  });

  it('does nothing after another change', async () => {
    const store = await approveHomework();
    store.state.deleteRecord('wishes', iceCream.id);
    const { records } = store.state;
    store.state.undoLastAction();
    expect(store.state.records).toBe(records);
  });

  it('is withdrawn when parent mode ends', async () => {
    const store = await approveHomework();
    store.state.endParentMode();
    expect(store.state.toast).toBeUndefined();
  });
});

it('accepts a second request for a wish once the undo toast has expired', async () => {
  const store = await startStore(buildFamily({ completions: [buildEarlierPoints(100)] }));
  store.state.createRedemption(leo.id, iceCream.id);
  store.services.clock.advanceBy(5000);
  store.state.createRedemption(leo.id, iceCream.id);
  expect(getBalance(store.state.records, leo.id)).toBe(40);
});

it('refuses an extra mission beyond 5,000 stored missions, and says why', async () => {
  const missions = Array.from({ length: 4999 }, () =>
    buildMission({ title: 'é'.repeat(60), memberIds: [leo.id], deleted: true }),
  );
  const store = await startParentStore(buildFamily({ missions }));
  const fields = { title: 'Helped Grandma', emoji: '💛', points: 5 };
  store.state.createExtraMission(leo.id, fields);
  store.state.createExtraMission(leo.id, fields);
  expect(store.state.toast?.message).toEqual({ kind: 'error', cause: 'extraMissionLimit' });
  expect((await restartStore(store)).state.records.missions).toHaveLength(5000);
});
