import { screen } from '@testing-library/react-native';

import { PARENT_MODE_DURATION_MS } from '../../src/store/parentModeSlice';
import { buildCompletion, buildMember, buildRecords } from '../builders';
import { createFakeServices } from '../fakes/createFakeServices';
import { buildEarlierPoints, buildFamily, homework, leo } from '../sampleFamily';
import {
  advanceTime,
  enterCode,
  enterText,
  getControl,
  launchApp,
  launchAsParent,
  pressButtons,
  pressControl,
  readStoredRecords,
  renderApp,
  restartApp,
  runAndSettle,
  unlockParentsTab,
} from '../support/appHarness';
import { buildBackupText, readFixture } from '../support/records';
import { openDataScreen, pickImportFile } from '../support/screenActions';

const DAY_MS = 86_400_000;
const backupText = buildBackupText(buildFamily({ completions: [buildEarlierPoints(40)] }));

async function launchAndPickFile(text: string, fileName?: string) {
  const services = await launchAsParent();
  await openDataScreen();
  await pickImportFile(services, text, fileName);
  return services;
}

async function restoreOnNewDevice(text: string) {
  const services = await renderApp();
  services.files.nextPickedFile = { name: 'backup.json', text };
  await enterCode();
  await enterCode();
  await pressButtons('I have a backup', 'Merge');
  return services;
}

describe('the import preview', () => {
  it("shows the file's origin, its counts and each balance", async () => {
    await launchAndPickFile(backupText);
    expect(screen.getByText('From another phone')).toBeOnTheScreen();
    expect(screen.getByText('Exported today at 18:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Completed missions: 1 added, 0 updated')).toBeOnTheScreen();
    expect(screen.getByText('0 → 40')).toBeOnTheScreen();
  });

  it("recognizes this device's own export", async () => {
    const services = await launchAsParent();
    await openDataScreen();
    await pressControl('Export / back up');
    await pickImportFile(services, services.files.sharedFiles[0].text);
    expect(screen.getByText('From this phone')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total: 0 added, 0 updated')).toBeOnTheScreen();
  });

  it('warns about devices that were set up separately', async () => {
    await launchAndPickFile(readFixture('phone-a.json'));
    expect(screen.getByText('These phones were set up separately')).toBeOnTheScreen();
  });

  it('disables Replace for a file with no records', async () => {
    await launchAndPickFile(readFixture('empty.json'));
    expect(screen.getByText('This file holds no records')).toBeOnTheScreen();
    expect(getControl('Replace')).toBeDisabled();
  });

  it('survives the end of parent mode', async () => {
    await advanceTime(await launchAndPickFile(backupText), PARENT_MODE_DURATION_MS);
    await enterCode();
    expect(screen.getByText('0 → 40')).toBeOnTheScreen();
  });
});

describe('importing', () => {
  it('shows nothing when the picker is cancelled', async () => {
    await launchAsParent();
    await openDataScreen();
    await pressControl('Import');
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Data' })).toBeOnTheScreen();
  });

  it('scenario 15: accepts a file named "backup (1)"', async () => {
    await launchAndPickFile(backupText, 'backup (1)');
    await pressControl('Merge');
    expect(screen.getByText('The file was merged')).toBeOnTheScreen();
  });

  it('scenario 16: asks for an update on version 2, and writes nothing', async () => {
    const { storage } = await launchAndPickFile(backupText.replace('"version":1', '"version":2'));
    expect(screen.getByText('It was made by a newer version. Update the app.')).toBeOnTheScreen();
    expect(storage.mutatedKeys).toEqual([]);
  });

  it('scenario 17: keeps unusual names as typed, through a file and a restart', async () => {
    const names = ['Zoë', 'Даша', '👨‍👩‍👧', "O'Neil & <b>", '{{count}}', '$t(x)', '__proto__'];
    const members = names.map((name) => buildMember({ name }));
    const completions = members.map((member) =>
      buildCompletion(member, homework, { status: 'pending' }),
    );
    const { files } = await launchAsParent(buildFamily({ members, completions }));
    await openDataScreen();
    await pressControl('Export / back up');
    screen.unmount();

    await restartApp(await restoreOnNewDevice(files.sharedFiles[0].text));
    await unlockParentsTab();
    for (const name of names)
      expect(screen.getByLabelText(`Approve Homework for ${name}`)).toBeOnTheScreen();
  });

  it('replaces only after counting the local records and typing REPLACE', async () => {
    const services = await launchAndPickFile(buildBackupText(buildRecords({ members: [leo] })));
    await pressControl('Replace');
    expect(screen.getByText('5 records are only on this phone')).toBeOnTheScreen();
    expect(getControl('Replace')).toBeDisabled();
    await enterText('Type REPLACE to confirm', 'REPLACE ');
    await pressControl('Replace');
    expect(await readStoredRecords(services)).toEqual(buildRecords({ members: [leo] }));
  });

  it('offers to send the result back when the file lacked local records', async () => {
    const { files } = await launchAndPickFile(buildBackupText(buildRecords({ members: [leo] })));
    await pressButtons('Merge', 'Send to the other parent');
    expect(files.sharedFiles).toHaveLength(1);
  });

  it('is reversed by Undo import', async () => {
    const services = await launchAndPickFile(backupText);
    await pressButtons('Merge', 'Undo import');
    expect(await readStoredRecords(services)).toEqual(buildFamily());
  });

  it('sets up a second device from "I have a backup"', async () => {
    await restoreOnNewDevice(backupText);
    expect(getControl(/^Léo, 40 points/)).toBeOnTheScreen();
  });
});

describe('a backup tapped in another app', () => {
  const file = { name: 'backup.json', text: backupText };

  it('is read only after the code', async () => {
    const { files } = await launchApp();
    await runAndSettle(() => files.openFile(file));
    expect(files.readUris).toEqual([]);
    await enterCode();
    expect(screen.getByText('0 → 40')).toBeOnTheScreen();
  });

  it('waits for the code to be created on a fresh install', async () => {
    const services = createFakeServices();
    services.files.openFile(file);
    await renderApp(services);
    await enterCode();
    await enterCode();
    expect(screen.getByText('New → 40')).toBeOnTheScreen();
  });
});

describe('the backup reminder', () => {
  it.each([
    [13, 0],
    [14, 1],
  ])('%d days after first launch shows %d card', async (dayCount, cardCount) => {
    await advanceTime(await launchApp(), dayCount * DAY_MS);
    await unlockParentsTab();
    expect(screen.queryAllByText('Time for a backup')).toHaveLength(cardCount);
  });

  it('returns 14 days after an export only once something has changed', async () => {
    const services = await launchAsParent();
    await openDataScreen();
    await pressButtons('Export / back up', 'Back', 'Back');
    await advanceTime(services, 14 * DAY_MS);
    await enterCode();
    expect(screen.queryByText('Time for a backup')).toBeNull();
    await pressButtons('Missions', 'Edit Homework', 'Delete mission', 'Back');
    expect(screen.getByText('Time for a backup')).toBeOnTheScreen();
  });

  it.each([
    [true, 0],
    [false, 1],
  ])('after the delivery answer %s shows %d card', async (isDelivered, cardCount) => {
    const services = await launchApp();
    await advanceTime(services, 14 * DAY_MS);
    await unlockParentsTab();
    services.dialogs.isConfirming = isDelivered;
    await pressControl('Export / back up');
    expect(screen.queryAllByText('Time for a backup')).toHaveLength(cardCount);
  });

  it('shows the time of the last export on the Data screen', async () => {
    await launchAsParent();
    await openDataScreen();
    await pressControl('Export / back up');
    expect(screen.getByText('Last exported today at 18:42')).toBeOnTheScreen();
  });
});
