import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { FakeServices } from '../fakes/createFakeServices';
import { getControl, pressButtons, pressControl, runAndSettle } from './appHarness';

/** The sheet animates closed only after layout events, which the test renderer lacks. */
export async function closeDaySheet(): Promise<void> {
  await runAndSettle(() => fireEvent(getControl('Close'), 'close'));
}

/** `from` and `to` are row indexes, and folder headers are rows. */
export async function dragRow(title: string, from: number, to: number): Promise<void> {
  await runAndSettle(() => fireEvent(getControl(`Reorder ${title}`), 'dragEnd', { from, to }));
}

/** Found by label, because the testing library does not recognize Android's native switch. */
function getReminderSwitch() {
  return screen.getByLabelText('Evening reminder');
}

/** The native switch holds its state in `on` on Android, and in `value` on iOS. */
export function isReminderSwitchOn(): boolean {
  return getReminderSwitch().props[Platform.OS === 'android' ? 'on' : 'value'];
}

export async function enableReminder(): Promise<void> {
  await runAndSettle(() => fireEvent(getReminderSwitch(), 'valueChange', true));
}

export async function openDataScreen(): Promise<void> {
  await pressButtons('Settings and data', /^Data,/);
}

/** Starts on the Data screen. */
export async function pickImportFile(
  { files }: FakeServices,
  text: string,
  name = 'backup.json',
): Promise<void> {
  files.nextPickedFile = { name, text };
  await pressControl('Import');
}
