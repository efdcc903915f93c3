import { fireEvent, screen } from '@testing-library/react-native';

import { createTrackFixture } from '../../fixtures/trackPoints';
import { advanceTime, pressButton } from '../../support/renderApp';
import { openRaceSummary } from '../../support/resultActions';

async function openRaceWithTrack() {
  const services = await openRaceSummary();
  await services.storage.tracks.appendPoints('race-1', createTrackFixture(3));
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
