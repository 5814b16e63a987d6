import { fireEvent } from '@testing-library/react-native';

import { flattenRecords, getBalance } from '../../src/domain';
import { buildCompletion, buildMission } from '../builders';
import { buildEarlierPoints, buildFamily, homework, leo } from '../sampleFamily';
import {
  enterText,
  getControl,
  launchApp,
  launchAsParent,
  openMember,
  openTab,
  pressButtons,
  readStoredRecords,
  runAndSettle,
} from '../support/appHarness';

async function pressFiveTimes(name: string) {
  const button = getControl(name);
  await runAndSettle(() => {
    for (let index = 0; index < 5; index += 1) fireEvent.press(button);
  });
}

describe('scenario 6: five fast taps', () => {
  it('on a check button create one completion', async () => {
    const services = await launchApp();
    await openMember('Sam');
    await pressFiveTimes('Tick Go for a run');
    expect(flattenRecords(await readStoredRecords(services)).completions).toHaveLength(1);
  });

  it('on Ask charge once', async () => {
    const services = await launchApp(buildFamily({ completions: [buildEarlierPoints(100)] }));
    await openTab('Wishes');
    await pressFiveTimes('Ask for Ice cream');
    expect(getBalance(await readStoredRecords(services), leo.id)).toBe(70);
  });

  it('on Approve pay once, and the decided row stays in place', async () => {
    const missions = [homework, buildMission({ title: 'Read' })];
    const completions = missions.map((mission) =>
      buildCompletion(leo, mission, { status: 'pending' }),
    );
    const services = await launchAsParent(buildFamily({ missions, completions }));
    await pressFiveTimes('Approve Homework for Léo');
    expect(getControl('Approve Homework for Léo')).toBeDisabled();
    expect(getBalance(await readStoredRecords(services), leo.id)).toBe(10);
  });

  it('on Save create one record and close one screen', async () => {
    const services = await launchAsParent(buildFamily({ missions: [] }));
    await pressButtons('Missions', 'New mission');
    await enterText('Title', 'Read');
    await pressFiveTimes('Save');
    expect(getControl('Edit Read')).toBeOnTheScreen();
    expect((await readStoredRecords(services)).missions).toHaveLength(1);
  });
});
