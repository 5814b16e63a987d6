import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { buildFamily } from '../sampleFamily';
import {
  launchApp,
  launchAsParent,
  pressControl,
  restartApp,
  runAndSettle,
} from '../support/appHarness';
import { enableReminder, isReminderSwitchOn } from '../support/screenActions';

async function launchWithReminder() {
  const services = await launchAsParent();
  await pressControl('Settings and data');
  await enableReminder();
  return services;
}

async function selectReminderTime(timeOfDay: string) {
  // Android's picker closes after each selection.
  if (!screen.queryByLabelText('Time')) await pressControl(/^Time,/);
  await runAndSettle(() =>
    fireEvent(
      screen.getByLabelText('Time'),
      'valueChange',
      {},
      new Date(`2024-01-01T${timeOfDay}:00Z`),
    ),
  );
}

it('scenario 13: schedules the last of three times after a restart', async () => {
  const services = await launchWithReminder();
  for (const timeOfDay of ['18:00', '21:15', '20:30']) await selectReminderTime(timeOfDay);
  const { reminders } = await restartApp(services);
  expect(reminders.scheduledReminder).toMatchObject({ hour: 20, minute: 30 });
});

it('scenario 14: turns the reminder off when its permission is withdrawn', async () => {
  const { lifecycle, reminders } = await launchWithReminder();
  expect(isReminderSwitchOn()).toBe(true);
  reminders.isPermissionGranted = false;
  await runAndSettle(lifecycle.enterForeground);
  expect(isReminderSwitchOn()).toBe(false);
  expect(screen.getByText('Notifications are turned off')).toBeOnTheScreen();
});

it("reschedules the reminder in the device's new language", async () => {
  const { lifecycle, locale, reminders } = await launchWithReminder();
  locale.current = { ...locale.current, languageTags: ['de-DE'] };
  await runAndSettle(lifecycle.enterForeground);
  expect(reminders.scheduledReminder?.title).toBe('Wie war unser Tag?');
});

it('shows the version and the privacy statement', async () => {
  await launchAsParent();
  await pressControl('Settings and data');
  expect(screen.getByText('Wishpebble 1.2.3')).toBeOnTheScreen();
  expect(screen.getByText(/^Nothing leaves this phone/)).toBeOnTheScreen();
});

it.each([
  ['fr-FR', 'Notre journée', 'Jeudi 21 janvier'],
  ['es-ES', 'Nuestro día', 'Jueves, 21 de enero'],
  ['de-DE', 'Unser Tag', 'Donnerstag, 21. Januar'],
])('shows text and dates in %s', async (languageTag, expectedText, expectedDate) => {
  const services = createFakeServices();
  services.locale.current.languageTags = [languageTag];
  await launchApp(buildFamily(), services);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText(expectedDate)).toBeOnTheScreen();
});
