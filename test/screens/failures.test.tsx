import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getBalance } from '../../src/domain';
import { createFakeServices } from '../fakes/createFakeServices';
import { FakeStorage, type StoragePlatform } from '../fakes/FakeStorage';
import { buildFamily, sam } from '../sampleFamily';
import {
  enterCode,
  getControl,
  launchApp,
  launchAsParent,
  pressButtons,
  pressControl,
  readStoredRecords,
  renderApp,
  unlockParentsTab,
} from '../support/appHarness';
import { parseValidBackup } from '../support/records';
import { openDataScreen } from '../support/screenActions';
import { createSeededServices, silenceLoggedErrors } from '../support/storeHarness';

silenceLoggedErrors();

function createPlatformServices() {
  return createFakeServices({ storage: new FakeStorage(Platform.OS as StoragePlatform) });
}

async function seedServices() {
  const services = await createSeededServices(buildFamily(), createPlatformServices());
  return {
    services,
    goalsKey: [...services.storage.disk.keys()].find((key) => key.endsWith('/goals'))!,
  };
}

describe('with a full disk', () => {
  async function completeWithFullDisk() {
    const services = await launchApp(buildFamily(), createPlatformServices());
    services.storage.isDiskFull = true;
    await pressButtons(/^Sam,/, 'Tick Go for a run', 'Back');
    return services;
  }

  it('the banner shows until Retry saves the changes', async () => {
    const services = await completeWithFullDisk();
    await pressControl('Retry');
    expect(screen.getByText('Changes are not saved')).toBeOnTheScreen();
    services.storage.isDiskFull = false;
    await pressControl('Retry');
    expect(screen.queryByText('Changes are not saved')).toBeNull();
    expect(getBalance(await readStoredRecords(services), sam.id)).toBe(5);
  });

  it('an export holds the unsaved changes', async () => {
    const { files } = await completeWithFullDisk();
    await unlockParentsTab();
    await openDataScreen();
    await pressControl('Export / back up');
    expect(getBalance(parseValidBackup(files.sharedFiles[0].text), sam.id)).toBe(5);
  });
});

describe('after a failed read at launch', () => {
  it('Retry opens the data', async () => {
    const { services } = await seedServices();
    services.storage.failsToListKeys = true;
    await renderApp(services);
    expect(screen.getByText('We couldn’t open your data')).toBeOnTheScreen();
    services.storage.failsToListKeys = false;
    await pressControl('Retry');
    expect(getControl(/^Léo,/)).toBeOnTheScreen();
  });

  it('the code and a confirmation open the readable data', async () => {
    const { services, goalsKey } = await seedServices();
    services.storage.unreadableKeys.add(goalsKey);
    await renderApp(services);
    await pressControl('Continue with what is readable');
    await enterCode();
    expect(services.dialogs.requests).toHaveLength(1);
    expect(getControl(/^Léo,/)).toBeOnTheScreen();
  });
});

it('suggests merging a backup when a collection is unparseable', async () => {
  const { services, goalsKey } = await seedServices();
  services.storage.disk.set(goalsKey, '[{"id"');
  await renderApp(services);
  expect(screen.getByRole('alert')).toHaveTextContent(/Merge a backup/);
});

it('asks for a new code when the settings are unparseable, then shows the family', async () => {
  const { services } = await seedServices();
  services.storage.disk.set('settings', '');
  await renderApp(services);
  await enterCode('9876');
  await enterCode('9876');
  expect(getControl(/^Léo,/)).toBeOnTheScreen();
});

it('shows the recovery screen when a screen throws, then the same data', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { application } = await launchAsParent();
  application.getVersion = () => {
    throw new Error('Injected render failure');
  };
  await pressControl('Settings and data');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockClear();
  await pressControl('Back to the start');
  expect(getControl(/^Léo,/)).toBeOnTheScreen();
});

it.each([
  ['pending', new Promise<string[]>(() => {}), true],
  ['complete', Promise.resolve([]), false],
])(
  'while the first read is %s, sets the visibility of the splash screen',
  async (_state, keys, isVisible) => {
    const services = createFakeServices();
    services.storage.getAllKeys = () => keys;
    await renderApp(services);
    expect(services.application.isSplashScreenVisible).toBe(isVisible);
  },
);
