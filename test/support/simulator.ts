import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {advanceTime} from './renderApp';

const FRAME_DURATION_MS = 20;

export function getField(label) {
  return screen.getByLabelText(`${label} value`);
}

export function getShotLabel() {
  return screen.getByTestId('shot-label');
}

/** The value text of the result card's stat with the given name. */
export function getStatValue(name) {
  return within(screen.getByTestId(`${name} stat`)).getByText(/^\d/);
}

/** Types text into a field and leaves the field focused. */
export function typeDraft(label, text) {
  fireEvent(getField(label), 'focus');
  fireEvent.changeText(getField(label), text);
}

export function enterValue(label, text) {
  typeDraft(label, text);
  fireEvent(getField(label), 'submitEditing');
}

export function getNativeSlider(label) {
  return screen.getByLabelText(label).findByType('RNCSlider');
}

/** Emits a native slider event: SlidingStart, ValueChange or SlidingComplete. */
export function emitSliderEvent(label, eventName, stepIndex) {
  act(() =>
    getNativeSlider(label).props[`onRNCSlider${eventName}`]({
      nativeEvent: {value: stepIndex},
    }),
  );
}

/** Moves a slider through stepIndices, one per frame, without releasing it. */
export async function moveSlider(label, stepIndices) {
  emitSliderEvent(label, 'SlidingStart', stepIndices[0]);
  for (const stepIndex of stepIndices) {
    emitSliderEvent(label, 'ValueChange', stepIndex);
    await advanceTime(FRAME_DURATION_MS);
  }
}

export async function dragSlider(label, stepIndices) {
  await moveSlider(label, stepIndices);
  emitSliderEvent(label, 'SlidingComplete', stepIndices.at(-1));
}

/** start is relative to the touch area, which is the bounding box of the handles plus a margin. */
export function dragSurface(
  testID,
  start,
  translation,
  finalState = State.END,
) {
  const movedEvent = {translationX: translation.x, translationY: translation.y};
  act(() =>
    fireGestureHandler(getByGestureTestId(testID), [
      {state: State.BEGAN, ...start},
      {state: State.ACTIVE, translationX: 0, translationY: 0},
      {state: State.ACTIVE, ...movedEvent},
      {state: finalState, ...movedEvent},
    ]),
  );
}

/** The vertices of the SVG path with testID, in chart coordinates. */
export function getPathPoints(testID) {
  const {d} = screen.getByTestId(testID).props;
  expect(d).toMatch(/^M.+L/);
  return Array.from(d.matchAll(/[ML]([^,]+),([^LZ]+)/g), ([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

/** 1 if the top-down trace turns right, -1 if it turns left. */
export function getTraceTurnSign() {
  const points = getPathPoints('shot-trace');
  const [tee, middle, landing] = [
    points[0],
    points[Math.floor(points.length / 2)],
    points.at(-1),
  ];
  const getBearing = (from, to) => Math.atan2(to.x - from.x, from.y - to.y);
  return Math.sign(getBearing(middle, landing) - getBearing(tee, middle));
}

/** The points of the traces, with the radius of the landing dot, that exceed the chart's frame. */
export function findClippedPoints(traceTestIDs = ['shot-trace']) {
  const {width, height} = Object.assign(
    {},
    ...screen.getByLabelText(/^(Top-down|Side) view/).props.style,
  );
  const {r, strokeWidth} = screen.getByTestId('landing-dot').props;
  const radius = r + strokeWidth / 2;
  return traceTestIDs
    .flatMap(getPathPoints)
    .filter(
      ({x, y}) =>
        !(
          x >= radius &&
          x <= width - radius &&
          y >= radius &&
          y <= height - radius
        ),
    );
}
