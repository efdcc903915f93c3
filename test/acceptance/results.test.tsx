import { screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

import { createRaceSeriesFixture } from '../fixtures/pacedRaces';
import { startRace } from '../support/raceActions';
import { advanceTime, openTab, pressButton, renderApp } from '../support/renderApp';
import { openRaceSummary } from '../support/resultActions';

it('acceptance 1: an empty History links to Race setup', async () => {
  await renderApp();
  await openTab('History');
  expect(
    screen.getByRole('heading', { name: 'No races yet — start your first race.' }),
  ).toBeOnTheScreen();

  await pressButton('Set up a race');

  expect(screen.getByRole('heading', { name: 'Race setup' })).toBeOnTheScreen();
});

it('acceptance 5: a 500 m race finishes by itself with 5 splits', async () => {
  const { storage } = await startRace({ distanceM: 500, speedMps: 4 });

  await advanceTime(126_000);

  expect(await storage.races.listRaces()).toMatchObject([{ status: 'finished' }]);
  expect(screen.getAllByLabelText(/^Split at \d+ m: 25\.0/)).toHaveLength(5);
});

it('acceptance 6: 5 m/s and then 4 m/s is labelled positive', async () => {
  const { location, storage } = await startRace({ distanceM: 500, speedMps: 5 });

  await advanceTime(50_000);
  location.setSpeed(4);
  await advanceTime(64_000);

  expect(await storage.races.listRaces()).toMatchObject([{ pacingPattern: 'positive' }]);
  expect(screen.getByRole('heading', { name: 'Positive split' })).toBeOnTheScreen();
});

it('acceptance 10: the PDF shows the time, splits, chart and disclaimer, and is shared', async () => {
  const { documents } = await openRaceSummary();

  await pressButton('Export PDF');
  await pressButton('Share');

  const preview = screen.getByTestId('pdf-view');
  expect(preview).toHaveTextContent(/GPS time<\/h3><strong>4:10\.0/);
  expect(preview).toHaveTextContent(/<td>1000 m<\/td><td><strong>25\.0/);
  expect(preview).toHaveTextContent(/Speed by distance · km\/h<\/h2><figure><svg/);
  expect(preview).toHaveTextContent(/are estimates and may differ from official results/);
  expect(documents.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
});

it('acceptance 11: two 1000 m races give a two-point chart and the best time', async () => {
  await renderApp({ races: createRaceSeriesFixture(2) });

  await openTab('Trends');

  const markers = screen.getByLabelText('Chart: Finishing times of 2 races').findAllByType(Circle);
  expect(new Set(markers.map((marker) => marker.props.cx)).size).toBe(2);
  expect(screen.getByLabelText('Best: 4:10.0')).toBeOnTheScreen();
});
