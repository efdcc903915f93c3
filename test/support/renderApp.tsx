import { act, fireEvent, render, screen, within } from '@testing-library/react-native';

import { App } from '../../src/App';
import { DEFAULT_PROFILE, type StoredProfile } from '../../src/domain/profile/types';
import type { RaceRecord } from '../../src/domain/race/types';
import type { Workout, WorkoutSession } from '../../src/domain/workout/types';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

/** A screen renders, queries and renders again; each pass completes one of these stages. */
const RENDER_PASS_COUNT = 4;

export type RenderOptions = {
  services?: FakeServices;
  profile?: Partial<StoredProfile>;
  races?: RaceRecord[];
  workouts?: Workout[];
  sessions?: WorkoutSession[];
};

/** Advances the fake timers by exactly `durationMs`, and completes the resulting renders. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

/** Stores the given records, renders `<App>` with fakes and waits for the first screen. */
export async function renderApp({
  services = createFakeServices(),
  profile,
  races = [],
  workouts = [],
  sessions = [],
}: RenderOptions = {}) {
  const { storage } = services;
  if (profile) await storage.profile.saveProfile({ ...DEFAULT_PROFILE, ...profile });
  await Promise.all(races.map(storage.races.saveRace));
  await Promise.all(workouts.map(storage.workouts.saveWorkout));
  await Promise.all(sessions.map(storage.sessions.saveSession));
  render(<App services={services} />);
  await advanceTime(0);
  return services;
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

/** Selects a segment, a chip or an option in a sheet. */
export async function selectOption(name: string | RegExp, groupLabel?: string) {
  const scope = groupLabel ? within(screen.getByLabelText(groupLabel)) : screen;
  fireEvent.press(scope.getByRole('radio', { name }));
  await advanceTime(0);
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export function openTab(name: string) {
  return pressButton(`${name} tab`);
}
