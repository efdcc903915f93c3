import { screen } from '@testing-library/react-native';
import { range } from 'd3-array';

import { createStepFixture } from '../fixtures/steps';
import { createWorkoutFixture } from '../fixtures/workouts';
import {
  getStepTitles,
  listCustomWorkouts,
  openCustomWorkout,
  openNewWorkout,
  toggleStep,
} from '../support/libraryActions';
import { enterText, pressButton, selectOption } from '../support/renderApp';

async function openWorkStep() {
  const services = await openNewWorkout();
  await toggleStep(2);
  return services;
}

async function editWorkoutOfLength(stepCount: number) {
  const steps = range(stepCount).map(() => createStepFixture());
  await openCustomWorkout(createWorkoutFixture({ steps }));
  await pressButton('Edit');
}

it('adds a step before the cool-down with the values of the last step of its type', async () => {
  await openWorkStep();
  await enterText('Step distance in metres', '300');

  await pressButton('Add rest step');
  await pressButton('Add work step');

  expect(getStepTitles()).toEqual([
    'Warm-up · 10:00',
    'Work · 300 m',
    'Rest · 2:00',
    'Work · 300 m',
    'Cool-down · 8:00',
  ]);
});

it('edits a duplicate independently of its original', async () => {
  await openWorkStep();
  await pressButton('Duplicate');

  await enterText('Step distance in metres', '500');

  expect(getStepTitles().slice(1, 3)).toEqual(['Work · 250 m', 'Work · 500 m']);
});

it('removes a step', async () => {
  await openWorkStep();

  await pressButton('Remove');

  expect(getStepTitles()).toEqual(['Warm-up · 10:00', 'Cool-down · 8:00']);
});

it.each([
  ['Move up', ['Work · 300 m', 'Warm-up · 10:00', 'Cool-down · 8:00']],
  ['Move down', ['Warm-up · 10:00', 'Cool-down · 8:00', 'Work · 300 m']],
])('keeps editing the same step after "%s"', async (label, expectedTitles) => {
  await openWorkStep();

  await pressButton(label);
  await enterText('Step distance in metres', '300');

  expect(getStepTitles()).toEqual(expectedTitles);
});

it('restores the typed distance after switching to time and back', async () => {
  await openWorkStep();
  await enterText('Step distance in metres', '300');

  await selectOption('Time');
  await selectOption('Distance');

  expect(screen.getByLabelText('Step distance in metres')).toHaveDisplayValue('300');
});

it('selects the recovery zone when a step becomes a rest', async () => {
  await openWorkStep();

  await selectOption('Rest');

  expect(screen.getByRole('button', { name: 'Intensity, Recovery' })).toBeOnTheScreen();
});

it('applies an edit to the steps that matched before it', async () => {
  const services = await openCustomWorkout(createWorkoutFixture());
  await pressButton('Edit');
  await toggleStep(2);
  await enterText('Step distance in metres', '300');

  await pressButton('Apply to 1 matching step');
  expect(getStepTitles()[3]).toBe('Work · 300 m');
  await pressButton('Save');

  const [workout] = await listCustomWorkouts(services);
  expect(workout?.steps.map((step) => step.value)).toEqual([60, 300, 30, 300, 60]);
});

it('builds 8 × 250 m with Repeat', async () => {
  await openNewWorkout();
  await enterText('Name', 'Tuesday 250s');
  await pressButton('Add rest step');

  await pressButton('Repeat');
  await selectOption('8');
  await pressButton('Repeat 8 times');
  await pressButton('Save');

  expect(await screen.findByText('Repeat 8 times')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total work: 2.0 km')).toBeOnTheScreen();
});

it('refuses to repeat an invalid step', async () => {
  await openWorkStep();
  await enterText('Step distance in metres', '10');

  await pressButton('Repeat');

  expect(screen.getByText('Minimum 25 m')).toBeOnTheScreen();
  expect(screen.queryByText('Repeat steps')).toBeNull();
});

it('explains a repeat that would exceed 50 steps', async () => {
  await editWorkoutOfLength(49);
  await toggleStep(1);
  await pressButton('Repeat');

  await pressButton('End later');

  expect(screen.getByText(/Choose fewer steps to repeat/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Too many steps' })).toBeDisabled();
});

it('explains the limit instead of offering a 51st step', async () => {
  await editWorkoutOfLength(50);

  expect(screen.getByText(/^A workout holds up to 50 steps/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add work step')).toBeNull();
});
