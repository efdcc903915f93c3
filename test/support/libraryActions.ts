import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import type { Workout } from '../../src/domain/workout/types';
import type { FakeServices } from '../fakes/createFakeServices';
import { openTab, pressButton, renderApp, selectOption, type RenderOptions } from './renderApp';

export async function openLibrary(options?: RenderOptions) {
  // The editor's sortable list needs a native view tag, which Jest's ScrollView mock lacks.
  jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);
  const services = await renderApp(options);
  await openTab('Workouts');
  return services;
}

/** Stores `workout` and opens its detail from My workouts. */
export async function openCustomWorkout(workout: Workout, options?: RenderOptions) {
  const services = await openLibrary({ ...options, workouts: [workout] });
  await selectOption('My workouts');
  await pressButton(new RegExp(`^${workout.name},`));
  return services;
}

/** The new draft has three steps: warm-up, work and cool-down. */
export async function openNewWorkout(options?: RenderOptions) {
  const services = await openLibrary(options);
  await pressButton('New workout');
  return services;
}

/** Expands or collapses a card. `stepNumber` starts at 1. */
export function toggleStep(stepNumber: number) {
  return pressButton(new RegExp(`^Step ${stepNumber}:`));
}

/** Returns the titles of the editor's cards, such as "Work · 250 m". */
export function getStepTitles(): string[] {
  return screen
    .getAllByText(/^(Warm-up|Work|Rest|Cool-down) · /)
    .map((text) => text.props.children);
}

export async function listCustomWorkouts({ storage }: FakeServices) {
  return (await storage.workouts.listWorkouts()).filter((workout) => !workout.builtIn);
}
