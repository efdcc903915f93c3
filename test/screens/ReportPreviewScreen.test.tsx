import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { PdfViewProps } from '../../src/services/documents/Documents';
import { getAppStores } from '../../src/stores/appStores';
import { advanceTime, pressButton } from '../support/renderApp';
import { openRaceSummary } from '../support/resultActions';

function FailingPdfView({ onError }: PdfViewProps) {
  useEffect(onError, [onError]);
  return <></>;
}

it('disables Share while the PDF is rendering', async () => {
  const { documents } = await openRaceSummary();
  jest.spyOn(documents, 'printPdf').mockReturnValue(new Promise(() => {}));

  await pressButton('Export PDF');

  expect(screen.getByText('Creating your report…')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

it('renders the PDF on Retry after a failure', async () => {
  const { documents } = await openRaceSummary();
  jest.spyOn(documents, 'printPdf').mockRejectedValueOnce(new Error('disk full'));
  await pressButton('Export PDF');
  expect(screen.getByText("Couldn't create the PDF")).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
});

it('keeps the preview and shows a toast if sharing is unavailable', async () => {
  const { documents } = await openRaceSummary();
  documents.canShare = false;
  await pressButton('Export PDF');

  await pressButton('Share');

  expect(screen.getByText("Sharing isn't available on this phone.")).toBeOnTheScreen();
  expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
});

it('reports a failed share', async () => {
  const { documents } = await openRaceSummary();
  jest.spyOn(documents, 'shareFile').mockRejectedValue(new Error('no activity'));
  await pressButton('Export PDF');

  await pressButton('Share');

  expect(screen.getByText("Couldn't share the report. Try again.")).toBeOnTheScreen();
});

it('shares once for a double tap', async () => {
  const { documents } = await openRaceSummary();
  await pressButton('Export PDF');
  const shareButton = screen.getByRole('button', { name: 'Share' });

  fireEvent.press(shareButton);
  fireEvent.press(shareButton);
  await advanceTime(0);

  expect(documents.sharedFiles).toHaveLength(1);
});

it('shares a PDF that cannot be displayed', async () => {
  const { documents } = await openRaceSummary();
  documents.PdfView = FailingPdfView;
  await pressButton('Export PDF');

  await pressButton('Share');

  expect(screen.getByText("Couldn't show the preview")).toBeOnTheScreen();
  expect(documents.sharedFiles).toHaveLength(1);
});

it('applies changed settings to the next export', async () => {
  const services = await openRaceSummary();
  await pressButton('Export PDF');
  await pressButton('Back');

  act(() =>
    getAppStores(services).profile.updateProfile({ units: 'mps', athleteName: 'Anna Berg' }),
  );
  await pressButton('Export PDF');

  expect(screen.getByTestId('pdf-view')).toHaveTextContent(/Anna Berg.*Speed by distance · m\/s/);
});
