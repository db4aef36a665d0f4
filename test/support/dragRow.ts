import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, View } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { advanceTime } from './renderApp';

const ROW_HEIGHT = 64;
const MOVE_EVENT_COUNT = 10;

/** Drags a handle of the topmost list by rowOffset rows, through the real pan gesture. */
export async function dragRow(handleLabel: string, rowOffset: number) {
  await layOutRows();
  fireEvent(screen.getByLabelText(handleLabel), 'pressIn');
  await advanceTime(50);

  const { handlerTag } = getGestureDetector().props.gesture;
  async function emitGestureEvent(name: string, event: object) {
    act(() => DeviceEventEmitter.emit(name, { handlerTag, translationY: 0, ...event }));
    await advanceTime(50);
  }

  const translationY = rowOffset * ROW_HEIGHT;
  await emitGestureEvent('onGestureHandlerStateChange', {
    oldState: State.UNDETERMINED,
    state: State.BEGAN,
  });
  await emitGestureEvent('onGestureHandlerStateChange', {
    oldState: State.BEGAN,
    state: State.ACTIVE,
  });
  for (let count = 1; count <= MOVE_EVENT_COUNT; count++) {
    await emitGestureEvent('onGestureHandlerEvent', {
      state: State.ACTIVE,
      translationY: (translationY * count) / MOVE_EVENT_COUNT,
    });
  }
  await emitGestureEvent('onGestureHandlerStateChange', {
    oldState: State.ACTIVE,
    state: State.END,
    translationY,
  });
  await advanceTime(1000);
}

/** Supplies the geometry of the list, because Jest has no layout engine. */
async function layOutRows() {
  const hosts = getGestureDetector().findAll(
    node => typeof node.type === 'string' && node.props.onLayout
  );
  const [container, list] = hosts;
  fireEvent(container, 'layout', createLayoutEvent(0, 600));
  fireEvent(list, 'layout', createLayoutEvent(0, 600));
  fireEvent(list, 'contentSizeChange', 358, 600);
  hosts
    .filter(node => node.props.cellKey)
    .forEach((cell, index) => {
      jest
        .mocked(View.prototype.measureLayout)
        .mockImplementation((_container, onSuccess) =>
          onSuccess(0, index * ROW_HEIGHT, 358, ROW_HEIGHT)
        );
      fireEvent(cell, 'layout', createLayoutEvent(index * ROW_HEIGHT, ROW_HEIGHT));
    });
  await advanceTime(100);
}

function getGestureDetector() {
  return screen.UNSAFE_getAllByType(GestureDetector).at(-1)!;
}

function createLayoutEvent(y: number, height: number) {
  return { nativeEvent: { layout: { x: 0, y, width: 358, height } } };
}
