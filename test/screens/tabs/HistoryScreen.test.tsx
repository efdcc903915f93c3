import { fireEvent, screen } from '@testing-library/react-native';

import { createRaceSeriesFixture } from '../../fixtures/pacedRaces';
import { createAbortedRaceFixture, createRaceFixture } from '../../fixtures/races';
import { createSessionFixture } from '../../fixtures/workouts';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  selectOption,
  type RenderOptions,
} from '../../support/renderApp';

async function openHistory(options?: RenderOptions) {
  const services = await renderApp(options);
  await openTab('History');
  return services;
}

async function reachListEnd() {
  fireEvent(screen.getByTestId('history-list'), 'endReached');
  await advanceTime(0);
}

it('lists races newest first under month headings', async () => {
  await openHistory({ races: createRaceSeriesFixture(3) });

  const texts = screen.getAllByText(/^(\w+ \d{4}|4:1\d\.0)$/).map((text) => text.props.children);

  expect(texts).toEqual(['January 2027', '4:10.0', 'December 2026', '4:11.0', '4:12.0']);
});

it.each([
  ['Personal best', /4:10\.0/],
  ['Official', /4:15\.25/],
  ['Aborted', /320 m/],
])('marks one race as %s', async (mark, expectedResult) => {
  await openHistory({
    races: [
      createRaceFixture(),
      createRaceFixture({ id: 'official', officialMs: 255_250 }),
      createAbortedRaceFixture({ id: 'aborted' }),
    ],
  });

  expect(screen.getByRole('button', { name: new RegExp(mark) })).toHaveTextContent(expectedResult);
});

it('filters races by distance', async () => {
  await openHistory({
    races: [createRaceFixture(), createRaceFixture({ id: 'short', distanceM: 500 })],
  });

  await selectOption('500 m');

  expect(screen.getByText('2:05.0')).toBeOnTheScreen();
  expect(screen.queryByText('4:10.0')).toBeNull();
});

it('offers to clear a filter that matches no race', async () => {
  await openHistory({ races: [createRaceFixture()] });
  await selectOption('2000 m');
  expect(screen.getByText('No 2000 m races')).toBeOnTheScreen();

  await pressButton('Show all races');

  expect(screen.getByText('4:10.0')).toBeOnTheScreen();
});

it('loads each page once, starting after the last loaded race', async () => {
  const { storage } = await renderApp({ races: createRaceSeriesFixture(35) });
  const listRaces = jest.spyOn(storage.races, 'listRaces');
  await openTab('History');

  await reachListEnd();
  await reachListEnd();

  expect(listRaces.mock.calls).toMatchObject([
    [{ limit: 30, before: undefined }],
    [{ limit: 30, before: { id: 'series-29' } }],
  ]);
});

it('keeps the loaded races if the next page fails', async () => {
  const { storage } = await openHistory({ races: createRaceSeriesFixture(95) });
  jest.spyOn(storage.races, 'listRaces').mockRejectedValue(new Error('locked'));

  await reachListEnd();

  expect(screen.getByText("Couldn't load older results.")).toBeOnTheScreen();
  expect(screen.getByText('4:10.0')).toBeOnTheScreen();
});

it('loads the races on Retry after a failure', async () => {
  const { storage } = await renderApp({ races: [createRaceFixture()] });
  jest.spyOn(storage.races, 'listRaces').mockRejectedValueOnce(new Error('locked'));
  await openTab('History');

  await pressButton('Retry');

  expect(screen.getByText('4:10.0')).toBeOnTheScreen();
});

it('lists a workout session with its duration and distance', async () => {
  await openHistory({ sessions: [createSessionFixture()] });

  await selectOption('Workouts');

  expect(screen.getByRole('button', { name: /Tuesday 250s/ })).toHaveTextContent(/4:35 · 800 m/);
});

it('opens the summary of a workout session', async () => {
  await openHistory({ sessions: [createSessionFixture()] });
  await selectOption('Workouts');

  await pressButton(/Tuesday 250s/);

  expect(screen.getByRole('button', { name: 'Delete session' })).toBeOnTheScreen();
});

it('links an empty workout history to the library', async () => {
  await openHistory();
  await selectOption('Workouts');

  await pressButton('Browse workouts');

  expect(screen.getByRole('heading', { name: 'Workouts' })).toBeOnTheScreen();
});
