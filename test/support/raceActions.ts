import {
  advanceTime,
  enterText,
  pressButton,
  renderApp,
  selectOption,
  type RenderOptions,
} from './renderApp';

type RaceOptions = RenderOptions & { distanceM?: number; target?: string; speedMps?: number };

/** Renders the app, opens Race setup and waits for the first fix. */
export async function openRaceSetup(options?: RenderOptions) {
  const services = await renderApp(options);
  await pressButton('Race');
  await advanceTime(1000);
  return services;
}

/** Presses Start. The race is then armed in the profile's start mode. */
export async function armRace({ distanceM = 1000, target = '', ...options }: RaceOptions = {}) {
  const services = await openRaceSetup(options);
  await selectOption(`${distanceM} m`, 'Distance');
  await enterText('Target time', target);
  await pressButton('Start');
  return services;
}

/** Returns at elapsed time 0, with the boat moving at `speedMps` and no spoken lines recorded. */
export async function startRace({ speedMps = 4, ...options }: RaceOptions = {}) {
  const services = await armRace(options);
  await advanceTime(5000);
  services.location.setSpeed(speedMps);
  services.voice.spokenLines = [];
  return services;
}
