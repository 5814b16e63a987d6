import { screen } from '@testing-library/react-native';

import { buildFamily } from '../sampleFamily';
import {
  getControl,
  launchAsParent,
  openTab,
  pressButtons,
  pressControl,
} from '../support/appHarness';

it('adds the selected missions with their folders', async () => {
  await launchAsParent(buildFamily({ missions: [] }));
  await pressButtons('Missions', 'Ideas');
  await pressControl('Brush teeth', 'checkbox');
  await pressControl('Homework', 'checkbox');
  await pressControl('Add 2 ideas');
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Missions',
    'Morning',
    'After school',
    'No folder',
  ]);
  expect(screen.getByText('+10 · Children · Mon–Fri')).toBeOnTheScreen();
});

it('marks a template that the family already has', async () => {
  await launchAsParent();
  await pressButtons('Missions', 'Ideas');
  expect(getControl('Homework', 'checkbox')).toBeDisabled();
  expect(getControl('Homework', 'checkbox')).toHaveTextContent(/Added/);
});

it('hides "Get started" once its last step is done', async () => {
  await launchAsParent(buildFamily({ wishes: [] }));
  await openTab('Members');
  await pressControl('Choose wishes');
  await pressControl('Bike ride', 'checkbox');
  await pressControl('Add 1 idea');
  expect(getControl(/^Léo,/)).toBeOnTheScreen();
  expect(screen.queryByText('Get started')).toBeNull();
});
