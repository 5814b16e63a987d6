import { fireEvent, screen } from '@testing-library/react-native';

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

export function getReminderSwitch() {
  return screen.getByRole('switch', { name: 'Evening reminder' });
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
