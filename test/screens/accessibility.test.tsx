import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { buildDemoFamily } from '../../dev/demoFamily';
import { TODAY } from '../builders';
import { createFakeServices } from '../fakes/createFakeServices';
import { enterCode, launchAsParent, openTab, pressButtons, renderApp } from '../support/appHarness';
import { readFixture } from '../support/records';
import { silenceLoggedErrors } from '../support/storeHarness';

/** Finds every visible host element that handles presses, text or toggling. */
function expectLabelledControls() {
  const controls = screen.UNSAFE_root.findAll(
    (node) =>
      typeof node.type === 'string' &&
      (node.props.onClick ?? node.props.onChangeText ?? node.props.onChange) &&
      // A drag handle's inner pressable is represented by its labelled parent.
      node.props.accessible !== false &&
      !isHiddenFromAccessibility(node),
  ).map(({ props }) => ({
    role: props.onChangeText ? 'textbox' : (props.role ?? props.accessibilityRole),
    label: props['aria-label'] ?? props.accessibilityLabel,
  }));
  expect(controls).not.toHaveLength(0);
  expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
}

silenceLoggedErrors();

describe('every control has a role and a label', () => {
  it.each<[string, (string | RegExp)[]]>([
    ['Members', [/^Léo,/, /^Change Homework/, 'Calendar', /^Thursday 14 January/]],
    ['Members', [/^Léo,/, 'History', 'Back', 'Extra mission', 'Back', 'Back', 'Our day']],
    ['Wishes', ['Ask for Ice cream']],
    ['Goals', [/^Day at the zoo/, 'Back', /^Lock parent mode/, /^Mark as reached/]],
    ['Parents', ['Missions', 'Ideas', 'Back', 'Edit Feed the cat', /^Change emoji/]],
    ['Parents', ['Manage: Wishes', 'Edit Ice cream']],
    ['Parents', ['Folders', 'Edit Morning']],
    ['Parents', ['Manage: Members', 'Edit Mia', 'Delete member']],
    ['Parents', ['Settings and data', /^Data,/, 'Import', 'Replace']],
    ['Parents', ['Settings and data', 'Change code', 'Forgot code', 'Reset the app']],
  ])('on the %s tab and after each of %s', async (tabTitle, buttonNames) => {
    const { files } = await launchAsParent(buildDemoFamily(TODAY));
    files.nextPickedFile = { name: 'backup.json', text: readFixture('phone-b.json') };
    await openTab(tabTitle);
    expectLabelledControls();
    for (const buttonName of buttonNames) {
      await pressButtons(buttonName);
      expectLabelledControls();
    }
  });

  it('on both screens of the first launch', async () => {
    await renderApp();
    expectLabelledControls();
    await enterCode();
    await enterCode();
    expectLabelledControls();
  });

  it('on the load failure screen', async () => {
    const services = createFakeServices();
    services.storage.failsToListKeys = true;
    await renderApp(services);
    expectLabelledControls();
  });
});
