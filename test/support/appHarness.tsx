import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import type { FamilyRecords } from '../../src/domain';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { buildFamily } from '../sampleFamily';
import {
  createSeededServices,
  flushPromises,
  loadStore,
  PARENT_CODE,
  restartServices,
} from './storeHarness';

type Name = string | RegExp;
type Role = 'button' | 'radio' | 'checkbox';

const TRANSITION_DURATION_MS = 100;

/** Runs `action`, then lets its promises and screen transition finish. FakeClock does not move. */
export async function runAndSettle(action: () => unknown): Promise<void> {
  await act(async () => {
    action();
    await flushPromises();
  });
  await act(async () => jest.advanceTimersByTime(TRANSITION_DURATION_MS));
}

export async function advanceTime({ clock }: FakeServices, durationMs: number): Promise<void> {
  clock.advanceBy(durationMs);
  await runAndSettle(() => jest.runOnlyPendingTimers());
}

export async function renderApp(services = createFakeServices()): Promise<FakeServices> {
  render(<App services={services} />);
  await runAndSettle(() => {});
  return services;
}

export async function launchApp(records: FamilyRecords = buildFamily(), services?: FakeServices) {
  return renderApp(await createSeededServices(records, services));
}

/** Ends on the Parents tab, in parent mode. */
export async function launchAsParent(records?: FamilyRecords, baseServices?: FakeServices) {
  const services = await launchApp(records, baseServices);
  await unlockParentsTab();
  return services;
}

export async function restartApp(services: FakeServices): Promise<FakeServices> {
  screen.unmount();
  return renderApp(restartServices(services));
}

export async function readStoredRecords(services: FakeServices): Promise<FamilyRecords> {
  return (await loadStore(restartServices(services))).state.records;
}

export function getControl(name: Name, role: Role = 'button') {
  return screen.getByRole(role, { name });
}

export async function pressControl(name: Name, role?: Role): Promise<void> {
  const control = getControl(name, role);
  await runAndSettle(() => fireEvent.press(control));
}

export async function pressButtons(...names: Name[]): Promise<void> {
  for (const name of names) await pressControl(name);
}

export async function enterText(label: string, text: string): Promise<void> {
  const input = screen.getByLabelText(label);
  await runAndSettle(() => fireEvent.changeText(input, text));
}

export async function enterCode(code = PARENT_CODE): Promise<void> {
  for (const digit of code) fireEvent.press(screen.getByLabelText(digit));
  await pressControl('Confirm code');
}

/** A tab's role differs by platform, so it is found by label. The tab bar renders last. */
export async function openTab(title: string): Promise<void> {
  const tab = screen.getAllByLabelText(new RegExp(`^${title}`)).at(-1)!;
  await runAndSettle(() => fireEvent.press(tab));
}

export async function openMember(name: string): Promise<void> {
  await openTab('Members');
  await pressControl(new RegExp(`^${name},`));
}

export async function unlockParentsTab(): Promise<void> {
  await openTab('Parents');
  await enterCode();
}
