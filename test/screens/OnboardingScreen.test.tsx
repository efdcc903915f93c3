import { fireEvent, screen } from '@testing-library/react-native';

import type { LocationAccess } from '../../src/services/location/LocationSource';
import { createFakeServices } from '../fakes/createFakeServices';
import { pressButton, renderApp } from '../support/renderApp';

function launchFirstTime(grantedAccess: LocationAccess = 'always') {
  const services = createFakeServices({ isOnboarded: false });
  Object.assign(services.location, { access: 'undetermined', grantedAccess });
  return renderApp({ services });
}

async function requestLocation() {
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Set up location');
}

it('shows the disclaimer on the first page', async () => {
  await launchFirstTime();

  expect(screen.getByText(/estimates and may differ from official results/)).toBeOnTheScreen();
});

it('stores the selected boat class and units', async () => {
  const { storage } = await launchFirstTime();
  await pressButton('Continue');

  fireEvent(screen.getByLabelText('Boat class'), 'valueChange', 'C2');
  fireEvent(screen.getByLabelText('Units'), 'valueChange', 'per500');

  expect(await storage.profile.getProfile()).toMatchObject({ boatClass: 'C2', units: 'per500' });
});

it.each([
  ['always', /Tracking works with the screen locked/],
  ['whileUsing', /Keep Splitwater open/],
  ['denied', /Location access is off/],
] as const)('explains the result when the user grants %s', async (grantedAccess, expectedText) => {
  await launchFirstTime(grantedAccess);

  await requestLocation();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('continues to Home when location is denied', async () => {
  const { onboardingFlag } = await launchFirstTime('denied');
  await requestLocation();

  await pressButton('Get started');

  expect(screen.getByText('Ready to race?')).toBeOnTheScreen();
  expect(await onboardingFlag.isOnboarded()).toBe(true);
});
