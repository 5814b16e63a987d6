import { flattenRecords } from '../../src/domain';
import { getUtcOffsetMinutes } from '../../src/services/clock';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeClock } from '../fakes/FakeClock';
import { buildFamily, homework, leo } from '../sampleFamily';
import { startParentStore, type TestStore } from '../support/storeHarness';

function startStoreAt(timestamp: string, timeZone: string) {
  return startParentStore(
    buildFamily({ goals: [] }),
    createFakeServices({ clock: new FakeClock(timestamp, timeZone) }),
  );
}

function getCompletionDays(store: TestStore) {
  return flattenRecords(store.state.records).completions.map(({ day }) => day);
}

it.each([
  ['2027-01-21T23:30:00-08:00', 'America/Los_Angeles'],
  ['2027-01-21T00:30:00+13:00', 'Pacific/Auckland'],
])('scenario 1: stores a completion at %s under its local day', async (timestamp, timeZone) => {
  const store = await startStoreAt(timestamp, timeZone);
  store.state.createCompletion(leo.id, homework.id);
  expect(getCompletionDays(store)).toEqual(['2027-01-21']);
});

it('scenario 2: keeps Tuesday and accepts Monday after a westward flight', async () => {
  const store = await startStoreAt('2027-01-19T00:30:00+01:00', 'Europe/Paris');
  store.state.createCompletion(leo.id, homework.id);
  store.services.clock.timeZone = 'America/Los_Angeles';
  store.state.createCompletion(leo.id, homework.id);
  expect(store.state.today).toBe('2027-01-18');
  expect(getCompletionDays(store)).toEqual(['2027-01-19', '2027-01-18']);
});

it("writes a goal's startedAt with the device's UTC offset", async () => {
  const store = await startStoreAt('2027-01-21T23:30:00-03:30', 'America/St_Johns');
  store.state.saveGoal({ title: 'Zoo', target: 100, type: 'family' });
  expect(store.state.records.goals[0].startedAt).toBe('2027-01-21T23:30:00.000-03:30');
});

it.each(['2027-01-20T23:00:30Z', '2027-07-21T07:00:00Z', '2027-01-21T11:59:59Z'])(
  "reads the process's UTC offset at %s",
  (timestamp) => {
    const date = new Date(timestamp);
    expect(getUtcOffsetMinutes(date.getTime()) + date.getTimezoneOffset()).toBe(0);
  },
);
