import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { type ControlName, CONTROLS } from '../src/features/editor/controls/controls.ts';

/** So wide that the thumb's own width makes no difference. */
const WIDTH = 100_000;

/** Lays out the only slider of that field on the screen, and finds where a value lies on it. */
async function aimAt(field: ControlName, value: number) {
  const { stops } = CONTROLS[field];
  const x = (WIDTH * stops.indexOf(value)) / (stops.length - 1);

  const slider = await screen.findByTestId(`${field}-slider`);
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: WIDTH } } });
  // A gesture takes up its new callbacks a moment after a render.
  await act(() => new Promise(setImmediate));

  return { x, drag: getByGestureTestId(`${field}-slider-drag`) };
}

/** Drags a slider to a value, and keeps the finger down. */
export async function holdSlider(field: ControlName, value: number) {
  const { x, drag } = await aimAt(field, value);

  // `fireGestureHandler` always ends the gesture that it begins.
  const event = { handlerTag: drag.handlerTag, state: State.ACTIVE, x };
  act(() => DeviceEventEmitter.emit('onGestureHandlerEvent', event));
}

/** Drags a slider from its left end to a value. */
export async function slide(field: ControlName, value: number, endState: State = State.END) {
  const { x, drag } = await aimAt(field, value);

  act(() =>
    fireGestureHandler(drag, [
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
