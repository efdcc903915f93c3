import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createRaceFixture } from '../fixtures/races';
import { advanceTime, pressButton, renderApp, type RenderOptions } from './renderApp';

/** Renders the app and opens the race whose card on Home matches `cardName`. */
export async function openRaceSummary(options: RenderOptions = {}, cardName = /4:10\.0/) {
  const services = await renderApp({ races: [createRaceFixture()], ...options });
  await pressButton(cardName);
  return services;
}

/** Without a layout pass, a chart is 246 × 184 px. */
export async function tapChart(positionPx: { x: number; y: number }) {
  act(() =>
    fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.ACTIVE, ...positionPx }]),
  );
  await advanceTime(0);
}

export async function dragAcrossChart(fromXPx: number, toXPx: number) {
  act(() =>
    fireGestureHandler(getByGestureTestId('chart-pan'), [
      { state: State.ACTIVE, x: fromXPx },
      { state: State.ACTIVE, x: toXPx },
    ]),
  );
  await advanceTime(0);
}
