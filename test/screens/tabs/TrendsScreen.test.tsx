import { screen } from '@testing-library/react-native';

import type { RaceRecord } from '../../../src/domain/race/types';
import { createRaceSeriesFixture } from '../../fixtures/pacedRaces';
import { createAbortedRaceFixture, createRaceFixture } from '../../fixtures/races';
import { openTab, pressButton, renderApp, selectOption } from '../../support/renderApp';
import { tapChart } from '../../support/resultActions';

async function openTrends(races: RaceRecord[]) {
  const services = await renderApp({ races });
  await openTab('Trends');
  return services;
}

it.each([0, 1])(
  'asks for two races instead of a chart with %i finished races',
  async (raceCount) => {
    await openTrends([...createRaceSeriesFixture(raceCount), createAbortedRaceFixture()]);

    expect(screen.getByText('Race this distance twice to see a trend')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
  },
);

it('opens Race setup with the distance that has no trend', async () => {
  await openTrends([]);
  await selectOption('2000 m');

  await pressButton('Race 2000 m');

  expect(screen.getByRole('heading', { name: 'Race setup' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '2000 m' })).toBeChecked();
});

it('opens on the category of the latest finished race', async () => {
  const latestRace = createRaceFixture({ distanceM: 2000, boatClass: 'C2', startedAt: Date.now() });

  await openTrends([latestRace, ...createRaceSeriesFixture(2)]);

  expect(screen.getByRole('radio', { name: '2000 m' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'C2' })).toBeChecked();
});

it('switches to a boat class that has races at the selected distance', async () => {
  const olderRace = createRaceFixture({ distanceM: 500, boatClass: 'K4', startedAt: 0 });
  await openTrends([olderRace, ...createRaceSeriesFixture(2)]);

  await selectOption('500 m');

  expect(screen.getByRole('radio', { name: 'K4' })).toBeChecked();
});

it('calculates the best time per boat class', async () => {
  const doubleRace = createRaceFixture({ boatClass: 'K2', finishedMs: 230_000, startedAt: 0 });
  await openTrends([doubleRace, ...createRaceSeriesFixture(2)]);
  expect(screen.getByLabelText('Best: 4:10.0')).toBeOnTheScreen();

  await selectOption('K2');

  expect(screen.getByLabelText('Best: 3:50.0')).toBeOnTheScreen();
});

it('shows the average of the last five races and the race count', async () => {
  await openTrends(createRaceSeriesFixture(8));

  expect(screen.getByLabelText('Last 5 avg: 4:12.0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Races: 8')).toBeOnTheScreen();
});

it('explains the pacing of the last five races', async () => {
  await openTrends(createRaceSeriesFixture(8));

  expect(screen.getByText(/^Across your last 5 races/)).toBeOnTheScreen();
});

it('labels a best that is an official time', async () => {
  await openTrends([createRaceFixture({ officialMs: 249_125 })]);

  expect(screen.getByLabelText('Best (official): 4:09.125')).toBeOnTheScreen();
});

it('opens the race of a touched point', async () => {
  await openTrends(createRaceSeriesFixture(3));

  await tapChart({ x: 0, y: 0 });
  await pressButton('Open race: 4:12.0, 24 Dec 2026');

  expect(screen.getByText('Thu 24 Dec 2026, 12:00')).toBeOnTheScreen();
});

it('exports a report of the selected category', async () => {
  const { storage } = await openTrends(createRaceSeriesFixture(2));

  await pressButton('Export PDF');

  expect(await storage.reports.listReports()).toMatchObject([
    { filePath: 'reports/Splitwater_2027-01-07_1200_1000-m-K1-trend.pdf' },
  ]);
});
