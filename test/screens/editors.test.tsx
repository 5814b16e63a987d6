import { fireEvent, screen } from '@testing-library/react-native';

import { getFolders, getMembers } from '../../src/domain';
import { buildFolder } from '../builders';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeClock } from '../fakes/FakeClock';
import { buildEarlierPoints, buildFamily, leo, sam } from '../sampleFamily';
import {
  enterText,
  getControl,
  launchAsParent,
  openMember,
  openTab,
  pressButtons,
  pressControl,
  readStoredRecords,
  runAndSettle,
} from '../support/appHarness';
import { dragRow } from '../support/screenActions';

describe('the mission editor', () => {
  it("shows a field's error and keeps the other input", async () => {
    await launchAsParent();
    await pressButtons('Missions', 'New mission');
    await enterText('Title', 'Read');
    await enterText('Points', '101');
    await pressControl('Save');
    expect(screen.getByText('Enter a whole number from 1 to 100.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Read');
  });

  it('requires a member for the audience "Chosen members"', async () => {
    await launchAsParent();
    await pressButtons('Missions', 'Edit Homework');
    await pressControl('Chosen members', 'radio');
    await pressControl('Save');
    expect(screen.getByText('Choose at least one member.')).toBeOnTheScreen();
    await pressControl('Sam', 'checkbox');
    await pressControl('Save');
    expect(screen.getByText('+10 · Sam · Every day')).toBeOnTheScreen();
  });

  it('stores an emoji typed from the keyboard', async () => {
    const services = await launchAsParent();
    await pressButtons('Missions', 'Edit Homework', /^Change emoji/);
    await enterText('Or type any emoji', '🧑‍🍳');
    await pressControl('Save');
    expect((await readStoredRecords(services)).missions[0].emoji).toBe('🧑‍🍳');
  });

  it('stays open when discarding its changes is declined', async () => {
    const { dialogs } = await launchAsParent();
    dialogs.isConfirming = false;
    await pressButtons('Missions', 'Edit Homework', 'Increase: Points', 'Back');
    expect(dialogs.requests).toMatchObject([{ title: 'Discard your changes?' }]);
    expect(screen.getByLabelText('Points')).toHaveDisplayValue('11');
  });

  it.each([[['Back']], [['Increase: Points', 'Save']]])(
    'closes with no dialog after %j',
    async (buttonNames) => {
      const { dialogs } = await launchAsParent();
      await pressButtons('Missions', 'Edit Homework', ...buttonNames);
      expect(dialogs.requests).toEqual([]);
      expect(getControl('Edit Homework')).toBeOnTheScreen();
    },
  );

  it('selects a folder created from inside it', async () => {
    await launchAsParent();
    await pressButtons('Missions', 'Edit Homework', 'New folder');
    await enterText('Name', 'After school');
    await pressControl('Save');
    expect(getControl('After school', 'radio')).toBeChecked();
  });

  it('scenario 5: stores Sunday as weekday 7 when the week starts on Sunday', async () => {
    const sundayServices = createFakeServices({
      clock: new FakeClock('2027-01-24T10:00:00+01:00'),
    });
    sundayServices.locale.current.firstWeekday = 7;
    const services = await launchAsParent(buildFamily(), sundayServices);
    await pressButtons('Missions', 'Edit Homework');
    const [firstDay, ...otherDays] = screen.getAllByRole('checkbox');
    expect(firstDay).toHaveAccessibleName('Sunday');
    for (const day of otherDays) await runAndSettle(() => fireEvent.press(day));
    await pressButtons('Save', 'Back');

    await openMember('Léo');
    expect(getControl('Tick Homework')).toBeOnTheScreen();
    expect((await readStoredRecords(services)).missions[0].weekdays).toEqual([7]);
  });
});

describe('members', () => {
  it('start with an unused color', async () => {
    await launchAsParent();
    await pressButtons('Manage: Members', 'Add member');
    expect(getControl('Violet', 'radio')).toBeChecked();
  });

  it('are restored with their points', async () => {
    await launchAsParent(buildFamily({ completions: [buildEarlierPoints(40)] }));
    await pressButtons('Manage: Members', 'Edit Léo', 'Delete member', 'Restore Léo', 'Back');
    await openTab('Members');
    expect(getControl(/^Léo, 40 points/)).toBeOnTheScreen();
  });

  it('move with the "Move down" accessibility action', async () => {
    const services = await launchAsParent();
    await pressControl('Manage: Members');
    await runAndSettle(() =>
      fireEvent(getControl('Reorder Léo'), 'accessibilityAction', {
        nativeEvent: { actionName: 'moveDown' },
      }),
    );
    expect(getMembers(await readStoredRecords(services))).toMatchObject([
      { id: sam.id },
      { id: leo.id },
    ]);
  });
});

describe('folders', () => {
  const treats = buildFolder({ name: 'Treats', kind: 'wish' });
  const records = buildFamily({
    folders: [buildFolder(), buildFolder({ name: 'Evening' }), treats],
  });

  it('can be renamed', async () => {
    await launchAsParent(records);
    await pressButtons('Folders', 'Edit Morning');
    await enterText('Name', '  Before school ');
    await pressControl('Save');
    expect(getControl('Edit Before school')).toBeOnTheScreen();
  });

  it('can be dragged', async () => {
    const services = await launchAsParent(records);
    await pressControl('Folders');
    await dragRow('Evening', 1, 0);
    expect(getFolders(await readStoredRecords(services), 'mission')).toMatchObject([
      { name: 'Evening' },
      { name: 'Morning' },
    ]);
  });

  it('receive a wish that is dropped under their header', async () => {
    const services = await launchAsParent(records);
    await pressControl('Manage: Wishes');
    await dragRow('Ice cream', 2, 1);
    expect((await readStoredRecords(services)).wishes).toMatchObject([{ folderId: treats.id }]);
  });
});
