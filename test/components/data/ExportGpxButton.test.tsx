import { fireEvent, screen } from '@testing-library/react-native';

import { createRaceFixture } from '../../fixtures/races';
import { createTrackFixture } from '../../fixtures/trackPoints';
import { advanceTime, pressButton, renderApp } from '../../support/renderApp';

async function openRaceWithTrack() {
  const services = await renderApp({ races: [createRaceFixture()] });
  await services.storage.tracks.appendPoints('race-1', createTrackFixture(3));
  await pressButton(/4:10\.0/);
  return services;
}

it('shares one file on a double tap', async () => {
  const { documents } = await openRaceWithTrack();
  const button = screen.getByRole('button', { name: 'Export GPX' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(0);

  expect(documents.sharedFiles).toMatchObject([{ mimeType: 'application/gpx+xml' }]);
});

it('reports a failed write', async () => {
  const { documents } = await openRaceWithTrack();
  jest.spyOn(documents, 'createTextFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Export GPX');

  expect(screen.getByText(/Couldn't export the GPX file/)).toBeOnTheScreen();
});
