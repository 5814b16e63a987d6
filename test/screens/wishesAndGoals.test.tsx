import { screen } from '@testing-library/react-native';

import { buildCompletion, buildGoal, buildRedemption, buildWish } from '../builders';
import { buildEarlierPoints, buildFamily, homework, iceCream, leo } from '../sampleFamily';
import {
  enterCode,
  enterText,
  getControl,
  launchApp,
  launchAsParent,
  openMember,
  openTab,
  pressButtons,
  pressControl,
  restartApp,
} from '../support/appHarness';

describe('Wishes', () => {
  it('opens on the member whose card was last opened, after a restart too', async () => {
    const services = await launchApp();
    await openMember('Sam');
    await restartApp(services);
    await openTab('Wishes');
    expect(getControl('Sam', 'radio')).toBeChecked();
  });

  it('shows a badge for a pending redemption', async () => {
    await launchApp(buildFamily({ completions: [buildEarlierPoints(40)] }));
    await pressButtons(/^Léo,/, 'Wishes', 'Ask for Ice cream');
    expect(screen.getByText('Asked')).toBeOnTheScreen();
  });

  it('scenario 11: adds a negative balance to the missing points', async () => {
    await launchAsParent(
      buildFamily({
        wishes: [buildWish({ cost: 5 })],
        completions: [buildCompletion(leo, homework)],
        redemptions: [buildRedemption(leo, iceCream, { cost: 10, status: 'granted' })],
      }),
    );
    await openMember('Léo');
    await pressButtons('Change Homework, Done', 'Reject Homework for Léo', 'Wishes');
    expect(screen.getByLabelText('Léo has -10 points')).toBeOnTheScreen();
    expect(screen.getByText('15 points missing')).toBeOnTheScreen();
  });
});

describe('Goals', () => {
  it("counts today's earlier points in a new goal", async () => {
    await launchAsParent(
      buildFamily({
        goals: [],
        completions: [buildEarlierPoints(40), buildCompletion(leo, homework)],
      }),
    );
    await openTab('Goals');
    await pressControl('New goal');
    await enterText('Title', 'Picnic');
    await enterText('Target in points', '1,000');
    await pressControl('Save');
    expect(screen.getByText('10 of 1,000 points')).toBeOnTheScreen();
  });

  it('archives a reached goal after asking for the code', async () => {
    await launchApp(buildFamily({ completions: [buildEarlierPoints(100)] }));
    await openTab('Goals');
    expect(screen.getByText('Reached!')).toBeOnTheScreen();
    await pressControl('Mark as reached');
    await enterCode();
    expect(screen.getByText('Family · 100 points · 21 January')).toBeOnTheScreen();
  });

  it('archives a goal early after a confirmation', async () => {
    const { dialogs } = await launchAsParent();
    await openTab('Goals');
    await pressButtons(/^Day at the zoo/, 'Mark as reached');
    expect(dialogs.requests).toMatchObject([{ title: 'Finish this goal early?' }]);
    expect(screen.getByText('Completed goals')).toBeOnTheScreen();
  });

  it('reopens a goal from the archive', async () => {
    await launchAsParent(
      buildFamily({ goals: [buildGoal({ status: 'done', doneAt: '2027-01-03T12:00:00+01:00' })] }),
    );
    await openTab('Goals');
    await pressButtons('Edit Day at the zoo', 'Reopen goal');
    expect(screen.getByText('0 of 100 points')).toBeOnTheScreen();
  });
});
