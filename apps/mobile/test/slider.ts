import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { type ControlName, CONTROLS } from '../src/features/editor/controls/controls.ts';

/** So wide that the thumb's own width makes no difference. */
const WIDTH = 100_000;

/** Drags the only slider of that field on the screen from its left end to a value. */
export async function slide(field: ControlName, value: number, endState: State = State.END) {
  const { stops } = CONTROLS[field];
  const x = (WIDTH * stops.indexOf(value)) / (stops.length - 1);

  const slider = await screen.findByTestId(`${field}-slider`);
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: WIDTH } } });
  // A gesture takes up its new callbacks a moment after a render.
  await act(() => new Promise(setImmediate));

  act(() =>
    fireGestureHandler(getByGestureTestId(`${field}-slider-drag`), [
      { state: State.BEGAN, x: 0 },
      { state: State.ACTIVE, x: 0 },
      { state: State.ACTIVE, x: x / 2 },
      { state: State.ACTIVE, x },
      { state: endState, x },
    ]),
  );
}

export function findSlider(name: string, text: string) {
  return screen.findByRole('adjustable', { name, value: { text } });
}
