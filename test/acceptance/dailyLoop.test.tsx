import { screen } from '@testing-library/react-native';

import { buildCompletion, buildGoal } from '../builders';
import { buildEarlierPoints, buildFamily, homework, leo } from '../sampleFamily';
import {
  advanceTime,
  enterCode,
  enterText,
  getControl,
  launchApp,
  launchAsParent,
  openMember,
  openTab,
  pressButtons,
  pressControl,
  renderApp,
  unlockParentsTab,
} from '../support/appHarness';
import { closeDaySheet } from '../support/screenActions';

it('check 1: a fresh install shows the first member with 0 points and streak 0', async () => {
  await renderApp();
  expect(screen.getByText('Create parent code')).toBeOnTheScreen();
  await enterCode('1234');
  await enterCode('1234');
  await enterText('Name', 'Léo');
  await pressControl('Child', 'radio');
  await pressControl('Save');

  expect(getControl(/^Léo, 0 points, streak 0,/)).toBeOnTheScreen();
});

it("check 2: a child's completion is pending, pays nothing and enters the queue", async () => {
  await launchApp();
  await pressButtons(/^Léo,/, 'Tick Homework');

  expect(getControl('Homework: waiting for a parent')).toBeOnTheScreen();
  expect(screen.getByText('0 points')).toBeOnTheScreen();
  await pressControl('Back');
  await unlockParentsTab();
  expect(screen.getByText('1 waiting for you')).toBeOnTheScreen();
});

it('check 3: an approval raises the balance and the family goal, and fills today', async () => {
  await launchApp();
  await pressButtons(/^Léo,/, 'Tick Homework', 'Back');
  await unlockParentsTab();
  await pressControl('Approve Homework for Léo');

  await openTab('Goals');
  expect(screen.getByText('10 of 100 points')).toBeOnTheScreen();
  await openMember('Léo');
  expect(screen.getByText('10 points')).toBeOnTheScreen();
  await pressControl('Calendar');
  expect(getControl('Today, done')).toBeOnTheScreen();
});

it("check 4: an adults goal counts only the adult's points", async () => {
  await launchAsParent(buildFamily({ goals: [buildGoal({ type: 'adults' })] }));
  await openTab('Members');
  await pressButtons(/^Léo,/, 'Tick Homework', 'Back', /^Sam,/, 'Tick Go for a run', 'Back');

  await openTab('Goals');
  expect(screen.getByText('5 of 100 points')).toBeOnTheScreen();
});

it('check 5: Ask is disabled and shows the missing points', async () => {
  await launchApp(buildFamily({ completions: [buildEarlierPoints(10)] }));
  await openTab('Wishes');

  expect(getControl('Ask')).toBeDisabled();
  expect(screen.getByText('20 points missing')).toBeOnTheScreen();
});

it('check 6: a redemption reserves its cost, and its rejection frees it', async () => {
  await launchApp(buildFamily({ completions: [buildEarlierPoints(40)] }));
  await openTab('Wishes');
  await pressControl('Ask for Ice cream');
  expect(screen.getByLabelText('Léo has 10 points')).toBeOnTheScreen();

  await unlockParentsTab();
  await pressControl('Reject Ice cream for Léo');
  await openTab('Wishes');
  expect(screen.getByLabelText('Léo has 40 points')).toBeOnTheScreen();
});

it('check 7: a backdated completion is pending, then fills yesterday for a streak of 2', async () => {
  await launchApp(buildFamily({ completions: [buildCompletion(leo, homework)] }));
  await pressButtons(/^Léo,/, 'Calendar', 'Wednesday 20 January', 'Tick Homework');
  await closeDaySheet();
  expect(getControl('Wednesday 20 January, waiting for a parent')).toBeOnTheScreen();

  await pressButtons('Back', 'Back');
  await unlockParentsTab();
  await pressControl('Approve Homework for Léo');
  await openMember('Léo');
  await pressControl('Calendar');
  expect(getControl('Wednesday 20 January, done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Current streak, 2 days')).toBeOnTheScreen();
});

it('check 8: five wrong codes disable the pad for 60 seconds', async () => {
  const services = await launchApp();
  await openTab('Parents');
  for (let attempt = 0; attempt < 5; attempt += 1) await enterCode('0000');

  await advanceTime(services, 59_000);
  expect(getControl('1')).toBeDisabled();
  await advanceTime(services, 1000);
  expect(getControl('1')).toBeEnabled();
});
