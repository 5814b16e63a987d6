import { screen } from '@testing-library/react-native';

import { PARENT_MODE_DURATION_MS } from '../../src/store/parentModeSlice';
import {
  advanceTime,
  enterCode,
  enterText,
  getControl,
  launchApp,
  launchAsParent,
  openTab,
  pressButtons,
  pressControl,
  renderApp,
  runAndSettle,
} from '../support/appHarness';
import { enableReminder } from '../support/screenActions';

it('restarts code creation when the two entries differ', async () => {
  await renderApp();
  await enterCode('1234');
  await enterCode('1235');
  expect(screen.getByText('The codes didn’t match. Start again.')).toBeOnTheScreen();
  expect(screen.getByText('Create parent code')).toBeOnTheScreen();
});

it('disables submission of a code with 3 digits', async () => {
  await renderApp();
  await pressButtons('1', '2', '3');
  expect(getControl('Confirm code')).toBeDisabled();
});

it('counts down in the header, and locks when the timer is pressed', async () => {
  const services = await launchAsParent();
  await advanceTime(services, 28_000);
  await pressControl('Lock parent mode, 4:32 left');
  expect(screen.getByText('Enter parent code')).toBeOnTheScreen();
});

it('clears an unconfirmed code when its tab is left', async () => {
  await launchApp();
  await openTab('Parents');
  await pressButtons('1', '2', '3', '4');
  await openTab('Members');
  await openTab('Parents');
  expect(getControl('Confirm code')).toBeDisabled();
});

it('clears an unconfirmed code on return to the foreground', async () => {
  const { lifecycle } = await launchApp();
  await openTab('Parents');
  await pressButtons('1', '2', '3', '4');
  await runAndSettle(lifecycle.enterForeground);
  expect(getControl('Confirm code')).toBeDisabled();
});

it('asks for the code on "+", then opens the member form', async () => {
  await launchApp();
  await pressControl('Add a member');
  expect(screen.queryByLabelText('Name')).toBeNull();
  await enterCode();
  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

it('hides a draft when parent mode ends, and reveals it after the code', async () => {
  const services = await launchAsParent();
  await pressButtons('Missions', 'New mission');
  await enterText('Title', 'Half-typed');
  await advanceTime(services, PARENT_MODE_DURATION_MS);
  expect(screen.queryByLabelText('Title')).toBeNull();
  await enterCode();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half-typed');
});

it('accepts only the new code after a change', async () => {
  await launchAsParent();
  await pressButtons('Settings and data', 'Change code');
  for (const code of ['1234', '005678', '005678']) await enterCode(code);
  await pressControl(/^Lock parent mode/);
  await enterCode('1234');
  expect(screen.getByText('That isn’t the code. Try again.')).toBeOnTheScreen();
  await enterCode('005678');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

describe('Forgot code', () => {
  it('exports without the code during a lockout', async () => {
    const { files } = await launchApp();
    await openTab('Parents');
    for (let attempt = 0; attempt < 5; attempt += 1) await enterCode('0000');
    await pressButtons('Forgot code', 'Export / back up');
    expect(files.sharedFiles[0].text).toContain('Léo');
  });

  it('stops when the first confirmation is declined', async () => {
    const { dialogs } = await launchApp();
    dialogs.isConfirming = false;
    await openTab('Parents');
    await pressButtons('Forgot code', 'Reset the app');
    expect(screen.queryByLabelText('Type ERASE to confirm')).toBeNull();
  });

  it('erases storage and the reminder once ERASE is typed, and returns to first launch', async () => {
    const { reminders, storage } = await launchAsParent();
    await pressControl('Settings and data');
    await enableReminder();
    await pressButtons(/^Lock parent mode/, 'Forgot code', 'Reset the app');
    expect(getControl('Erase everything')).toBeDisabled();
    await enterText('Type ERASE to confirm', 'ERASE');
    await pressControl('Erase everything');

    expect(screen.getByText('Create parent code')).toBeOnTheScreen();
    expect(storage.disk.size).toBe(0);
    expect(reminders.scheduledReminder).toBeUndefined();
  });
});
