import { screen } from '@testing-library/react-native';

import {
  listCustomWorkouts,
  openLibrary,
  openNewWorkout,
  toggleStep,
} from '../support/libraryActions';
import { enterText, pressButton } from '../support/renderApp';

it('acceptance 7: a saved workout of 3 steps is in My workouts until it is deleted', async () => {
  const services = await openNewWorkout();
  await enterText('Name', 'Lunch paddle');
  await pressButton('Save');
  await pressButton('Back');
  expect(screen.getByRole('radio', { name: 'My workouts' })).toBeChecked();
  expect((await listCustomWorkouts(services))[0]?.steps).toHaveLength(3);

  await pressButton(/^Lunch paddle/);
  await pressButton('Delete workout');
  await pressButton('Delete');

  expect(screen.queryByText('Lunch paddle')).toBeNull();
  expect(screen.getByText('No workouts of your own yet')).toBeOnTheScreen();
});

it('acceptance 7: a built-in workout offers neither Delete nor Edit', async () => {
  await openLibrary();

  await pressButton(/^Flying 50s/);

  expect(screen.getByRole('button', { name: 'Duplicate to My workouts' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Delete|Edit/ })).toBeNull();
});

it('acceptance 8: a step time of 2 s blocks Save with "Minimum 5 s"', async () => {
  const services = await openNewWorkout();
  await enterText('Name', 'Too short');
  await toggleStep(1);
  await enterText('Step time', '2');

  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'Minimum 5 s' })).toBeOnTheScreen();
  expect(await listCustomWorkouts(services)).toEqual([]);
});
