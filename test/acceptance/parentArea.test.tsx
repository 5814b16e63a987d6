import { screen } from '@testing-library/react-native';

import { countRecords } from '../../src/domain';
import { buildFolder, buildMission } from '../builders';
import { buildFamily } from '../sampleFamily';
import {
  advanceTime,
  enterText,
  getControl,
  launchAsParent,
  openMember,
  pressButtons,
  pressControl,
  readStoredRecords,
  restartApp,
  unlockParentsTab,
} from '../support/appHarness';
import {
  dragRow,
  enableReminder,
  isReminderSwitchOn,
  openDataScreen,
  pickImportFile,
} from '../support/screenActions';

it("check 9: a merge keeps phone A's mission and takes phone B's later name", async () => {
  const phoneA = await launchAsParent();
  await pressButtons('Missions', 'New mission');
  await enterText('Title', 'Feed the cat');
  await pressControl('Save');
  screen.unmount();

  const phoneB = await launchAsParent();
  await advanceTime(phoneB, 60_000);
  await pressButtons('Manage: Members', 'Edit Léo');
  await enterText('Name', 'Léon');
  await pressButtons('Save', 'Back');
  await openDataScreen();
  await pressControl('Export / back up');

  await restartApp(phoneA);
  await unlockParentsTab();
  await openDataScreen();
  await pickImportFile(phoneA, phoneB.files.sharedFiles[0].text);
  await pressButtons('Merge', 'Back', 'Back');
  await openMember('Léon');
  expect(getControl('Tick Feed the cat')).toBeOnTheScreen();
});

it('check 10: a random JSON file shows an error toast and changes no count', async () => {
  const services = await launchAsParent();
  await openDataScreen();
  await pickImportFile(services, '{"name":"shopping list","items":[1,2,3]}');

  expect(screen.getByText("This file isn't a valid backup.")).toBeOnTheScreen();
  expect(countRecords(await readStoredRecords(services))).toBe(countRecords(buildFamily()));
});

it('check 11: a denied permission turns the reminder off and explains why', async () => {
  const { reminders } = await launchAsParent();
  reminders.isPermissionGranted = false;
  await pressControl('Settings and data');
  await enableReminder();

  expect(isReminderSwitchOn()).toBe(false);
  expect(screen.getByText('Notifications are turned off')).toBeOnTheScreen();
  await pressControl('Open system settings');
  expect(reminders.systemSettingsOpenCount).toBe(1);
});

it('check 12: a dragged order persists after a restart', async () => {
  const folder = buildFolder();
  const missions = ['Brush teeth', 'Make the bed'].map((title) =>
    buildMission({ title, folderId: folder.id }),
  );
  const services = await launchAsParent(buildFamily({ folders: [folder], missions }));
  await pressControl('Missions');
  await dragRow('Make the bed', 2, 1);

  await restartApp(services);
  await openMember('Léo');
  const [firstButton, secondButton] = screen.getAllByRole('button', { name: /^Tick/ });
  expect(firstButton).toHaveAccessibleName('Tick Make the bed');
  expect(secondButton).toHaveAccessibleName('Tick Brush teeth');
});
