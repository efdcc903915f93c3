import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './renderApp';

export async function holdStopButton() {
  act(() => fireGestureHandler(getByGestureTestId('hold-button')));
  await advanceTime(0);
}

export async function dragUnlockSlider(translation = { translationX: 230, translationY: 0 }) {
  act(() =>
    fireGestureHandler(getByGestureTestId('unlock-slider'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...translation },
      { state: State.END, ...translation },
    ]),
  );
  await advanceTime(0);
}
