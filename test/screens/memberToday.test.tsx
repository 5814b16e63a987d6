import { screen } from '@testing-library/react-native';

import { buildCompletion, buildFolder, buildGoal, buildMission } from '../builders';
import { buildFamily, homework, leo, running, sam } from '../sampleFamily';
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
  restartApp,
  runAndSettle,
} from '../support/appHarness';

const HOUR_MS = 3_600_000;

describe('Members', () => {
  it("shows the first goal with today's gain, and each member's remaining missions", async () => {
    await launchApp(buildFamily({ completions: [buildCompletion(sam, running)] }));
    expect(screen.getByText('+5 today')).toBeOnTheScreen();
    expect(getControl('Léo, 0 points, streak 0, 1 left today')).toBeOnTheScreen();
    expect(getControl('Sam, 5 points, streak 1, All done today')).toBeOnTheScreen();
  });

  it('prompts for the first member', async () => {
    await launchApp(buildFamily({ members: [] }));
    expect(screen.getByText('Add your first member')).toBeOnTheScreen();
  });

  it('shows the same figures after a restart', async () => {
    const services = await launchApp();
    await pressButtons(/^Sam,/, 'Tick Go for a run', 'Back', /^Léo,/, 'Tick Homework');
    await restartApp(services);
    expect(getControl(/^Sam, 5 points, streak 1/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Parents, 1 waiting')).toBeOnTheScreen();
  });
});

describe('Member today', () => {
  it('groups missions by folder', async () => {
    const folder = buildFolder();
    await launchApp(
      buildFamily({
        folders: [folder],
        missions: [homework, buildMission({ folderId: folder.id })],
      }),
    );
    await openMember('Léo');
    expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
      'Today',
      'Morning',
      'No folder',
    ]);
  });

  it('reopens a mission on Undo', async () => {
    await launchApp();
    await pressButtons(/^Léo,/, 'Tick Homework', 'Undo');
    expect(getControl('Tick Homework')).toBeEnabled();
  });

  it('offers Undo for 5 seconds', async () => {
    const services = await launchApp();
    await pressButtons(/^Léo,/, 'Tick Homework');
    await advanceTime(services, 4900);
    expect(getControl('Undo')).toBeOnTheScreen();
    await advanceTime(services, 100);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('announces the toast', async () => {
    const { feedback } = await launchApp();
    await pressButtons(/^Léo,/, 'Tick Homework');
    expect(feedback.announcements).toContain('Homework is waiting for a parent');
  });

  it('submits a rejected mission again', async () => {
    await launchApp(
      buildFamily({ completions: [buildCompletion(leo, homework, { status: 'rejected' })] }),
    );
    await pressButtons(/^Léo,/, 'Try again: Homework');
    expect(getControl('Homework: waiting for a parent')).toBeOnTheScreen();
  });

  it('creates pending completions after "Lock and hand over"', async () => {
    await launchAsParent();
    await openMember('Léo');
    await pressButtons('Lock and hand over', 'Tick Homework');
    expect(getControl('Homework: waiting for a parent')).toBeOnTheScreen();
  });

  it('scenario 4: starts a new day when left open past midnight', async () => {
    const services = await launchApp();
    await pressButtons(/^Sam,/, 'Tick Go for a run');
    await advanceTime(services, 6 * HOUR_MS);
    await pressControl('Tick Go for a run');
    expect(screen.getByText('2 days')).toBeOnTheScreen();
  });

  it('starts a new day on return to the foreground', async () => {
    const { clock, lifecycle } = await launchApp();
    await pressButtons(/^Sam,/, 'Tick Go for a run');
    clock.setWallTime('2027-01-22T07:00:00+01:00');
    await runAndSettle(lifecycle.enterForeground);
    expect(getControl('Tick Go for a run')).toBeEnabled();
  });

  it('records an extra mission after asking for the code', async () => {
    await launchApp();
    await pressButtons(/^Léo,/, 'Extra mission');
    await enterCode();
    await enterText('Title', 'Helped Grandma');
    await enterText('Points', '20');
    await pressControl('Save');
    expect(getControl('Helped Grandma: done')).toBeOnTheScreen();
    expect(screen.getByText('20 points')).toBeOnTheScreen();
  });
});

describe('corrections', () => {
  const records = buildFamily({ completions: [buildCompletion(leo, homework)] });

  it.each(['Reject', 'Remove'])(
    '%s reverses the balance, the streak and the goal',
    async (action) => {
      await launchAsParent(records);
      await openMember('Léo');
      await pressButtons('Change Homework, Done', `${action} Homework for Léo`, 'Back');
      expect(getControl(/^Léo, 0 points, streak 0/)).toBeOnTheScreen();
      expect(screen.getByText('0 of 100 points')).toBeOnTheScreen();
    },
  );

  it('are absent outside parent mode', async () => {
    await launchApp(records);
    await openMember('Léo');
    expect(screen.queryByLabelText(/^Change Homework/)).toBeNull();
  });
});

describe('the celebration', () => {
  it("shows briefly after the day's last mission", async () => {
    const services = await launchApp(
      buildFamily({ missions: [homework, buildMission({ title: 'Read' })] }),
    );
    await pressButtons(/^Léo,/, 'Tick Homework');
    expect(screen.queryByText('All done for today, Léo!')).toBeNull();
    await pressControl('Tick Read');
    expect(screen.getByText('All done for today, Léo!')).toBeOnTheScreen();
    await advanceTime(services, 2000);
    expect(screen.queryByText('All done for today, Léo!')).toBeNull();
  });

  it('shows when an approval reaches a goal', async () => {
    const completions = [buildCompletion(leo, homework, { status: 'pending' })];
    await launchAsParent(buildFamily({ completions, goals: [buildGoal({ target: 10 })] }));
    await pressControl('Approve Homework for Léo');
    expect(screen.getByText('We did it: Day at the zoo!')).toBeOnTheScreen();
  });

  it('does not show for a goal that was already reached', async () => {
    await launchApp(
      buildFamily({
        completions: [buildCompletion(leo, homework)],
        goals: [buildGoal({ target: 10 })],
      }),
    );
    await openTab('Members');
    await pressButtons(/^Sam,/, 'Tick Go for a run');
    expect(screen.queryByText(/We did it/)).toBeNull();
  });
});
