import * as fc from 'fast-check';

import * as domain from '../../src/domain';
import { buildFolder, TODAY } from '../builders';
import { buildEarlierPoints, buildFamily } from '../sampleFamily';
import { buildBackupText, buildContext, parseValidBackup } from './records';

const DEVICE_COUNT = 3;
const START_MS = buildContext().now.epochMs;
const initialRecords = buildFamily({
  folders: [buildFolder()],
  completions: [buildEarlierPoints(100)],
});

/** Returns the real commands, each bound to arguments that `choice` and `text` select. */
function listCommands(
  records: domain.FamilyRecords,
  context: domain.CommandContext,
  choice: number,
  text: string,
) {
  const selectItem = <Item>(items: readonly Item[], shift = 0) =>
    items[(choice >> shift) % items.length];
  const { completions, redemptions } = domain.flattenRecords(records);
  const member = selectItem(records.members, 2);
  const mission = selectItem(records.missions, 4);
  const wish = selectItem(records.wishes);
  const goal = selectItem(records.goals);
  const redemption = selectItem(redemptions);
  const isEven = (choice >> 6) % 2 === 0;
  const points = 1 + (choice % 100);
  const folderId = isEven ? selectItem(records.folders).id : undefined;
  const key = {
    memberId: member.id,
    missionId: mission.id,
    day: domain.shiftDay(TODAY, -selectItem([0, 1, 30], 8)),
  };
  const selectEditedId = (id: string) => (choice % 3 === 0 ? undefined : id);
  const common = { title: text, emoji: '⭐', folderId };

  return [
    () => domain.createCompletion(records, context, key),
    () => domain.createCompletion(records, { ...context, isParentMode: true }, key),
    () =>
      domain.decideCompletions(
        records,
        context,
        [selectItem(completions)],
        isEven ? 'validated' : 'rejected',
      ),
    () => domain.deleteCompletion(records, context, selectItem(completions)),
    () =>
      domain.createExtraMission(records, context, member.id, { title: text, emoji: '💛', points }),
    () =>
      domain.createRedemption(
        records,
        context,
        { id: context.createId(), memberId: member.id },
        wish.id,
      ),
    () =>
      redemption
        ? domain.decideRedemption(records, context, redemption, isEven ? 'granted' : 'rejected')
        : records,
    () => (redemption ? domain.deleteRedemption(records, context, redemption) : records),
    () =>
      domain.saveMember(
        records,
        context,
        { name: text, role: isEven ? 'child' : 'adult', emoji: '🦊', color: '#123456' },
        selectEditedId(member.id),
      ),
    () =>
      domain.saveMission(
        records,
        context,
        { ...common, points, audience: 'members', memberIds: [member.id], weekdays: [3, 4] },
        selectEditedId(mission.id),
      ),
    () => domain.saveWish(records, context, { ...common, cost: points }, selectEditedId(wish.id)),
    () => domain.saveFolder(records, context, { name: text, kind: 'mission' }, folderId),
    () =>
      domain.saveGoal(
        records,
        context,
        { title: text, target: points, type: 'adults' },
        selectEditedId(goal.id),
      ),
    () => (isEven ? domain.completeGoal : domain.reopenGoal)(records, context, goal.id),
    () => domain.deleteRecord(records, context, 'missions', mission.id),
    () =>
      isEven
        ? domain.deleteRecord(records, context, 'members', member.id)
        : domain.restoreMember(records, context, member.id),
    () =>
      domain.moveRecord(records, context, {
        collectionName: 'missions',
        id: mission.id,
        targetIndex: 0,
        folderId,
      }),
  ];
}

/** Merges through a serialized file, as two phones do. */
export function mergeThroughFile(
  localRecords: domain.FamilyRecords,
  incomingRecords: domain.FamilyRecords,
) {
  return domain.mergeRecords(localRecords, parseValidBackup(buildBackupText(incomingRecords)))
    .records;
}

const step = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  commandIndex: fc.nat(18),
  choice: fc.noBias(fc.nat(0xffff)),
  text: fc.constantFrom('Zoë', 'Даша', '👨‍👩‍👧', `O'Neil & "<b>"`, '__proto__', 'back\\slash'),
  elapsedMs: fc.constantFrom(0, 1, 60_000),
});
const deviceClock = fc.record({
  skewMs: fc.constantFrom(0, -90_000, 3 * 3_600_000, 800 * 86_400_000),
  utcOffsetMinutes: fc.constantFrom(-480, 60, 345, 780),
});

/** The records of three devices that ran random commands and merges, with skewed clocks. */
export const divergedDevices = fc
  .tuple(
    fc.array(step, { minLength: 10, maxLength: 80, size: 'max' }),
    fc.tuple(deviceClock, deviceClock, deviceClock),
  )
  .map(([steps, clocks]) => {
    const devices = clocks.map(() => initialRecords);
    let nowMs = START_MS;
    let idCount = 0;
    const createId = () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`;

    for (const { deviceIndex, commandIndex, choice, text, elapsedMs } of steps) {
      nowMs += elapsedMs;
      const { skewMs, utcOffsetMinutes } = clocks[deviceIndex];
      const context = buildContext({
        now: { epochMs: nowMs + skewMs, utcOffsetMinutes },
        createId,
      });
      const command = listCommands(devices[deviceIndex], context, choice, text)[commandIndex];
      // An index past the last command stands for a merge.
      devices[deviceIndex] = command
        ? command()
        : mergeThroughFile(devices[deviceIndex], devices[choice % DEVICE_COUNT]);
    }
    return devices;
  });
