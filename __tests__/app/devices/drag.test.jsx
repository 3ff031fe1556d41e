// Dragging, through the source that the phones run of the list, gesture and
// animation libraries. The test plays the native side: sizes, scrolling, a finger.
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import Cell from 'react-native-draggable-flatlist/src/components/CellRendererComponent';
import {FlatList, GestureDetector} from 'react-native-gesture-handler';
import {DevicesScreen} from '../../../src/screens/DevicesScreen';
import {renderScreen} from '../../support/renderScreen';
import {startApp, wipePhone} from '../../support/savedPhone';

jest.mock('../../../src/platform/engine', () =>
  require('../../support/listEngine'),
);
jest.mock('react-native-draggable-flatlist', () =>
  require('react-native-draggable-flatlist/src'),
);

const ROW = 70;

const frames = () =>
  act(async () => {
    for (let count = 0; count < 3; count++) {
      await new Promise(requestAnimationFrame);
    }
  });

const layOut = async () => {
  const cells = screen.UNSAFE_getAllByType(Cell.type);
  const layout = {x: 0, y: 0, width: 360, height: 600};
  const withLayout = node =>
    node.findAll(one => one.instance?.measureLayout && one.props.onLayout)[0];
  withLayout(screen.UNSAFE_getByType(DraggableFlatList)).props.onLayout({
    nativeEvent: {layout},
  });
  cells.forEach((cell, at) => {
    const {instance, props} = withLayout(cell);
    instance.measureLayout = (list, report) => report(0, at * ROW, 360, ROW);
    props.onLayout({
      nativeEvent: {layout: {...layout, y: at * ROW, height: ROW}},
    });
  });
  const list = screen.UNSAFE_getByType(FlatList).props;
  list.onContentSizeChange(360, 600);
  list.onViewableItemsChanged({
    viewableItems: cells.map((_, index) => ({index, isViewable: true})),
  });
  await frames();
};

/** A finger that comes down, on a device's handle if `name` is given, and moves. */
const pan = async (name, distance) => {
  const send = async (handler, event) => {
    screen
      .UNSAFE_getByType(GestureDetector)
      .props.gesture.handlers[handler](event);
    await frames();
  };
  await send('onTouchesDown');
  if (name) {
    fireEvent(screen.getByLabelText(`Reorder ${name}`), 'pressIn');
    await frames();
  }
  for (let step = 1; distance && step <= 6; step++) {
    await send('onUpdate', {translationY: (distance * step) / 6});
  }
  await send('onTouchesUp');
  if (distance) {
    await send('onEnd', {translationY: distance});
  }
};

test('a handle held after a scroll changes nothing, and a drag lands where it is dropped', async () => {
  await wipePhone();
  const app = await startApp();
  for (const name of 'ABCD') {
    await app.add(name, null);
  }
  const order = () =>
    app
      .state()
      .list.devices.map(({name}) => name)
      .join('');
  renderScreen(DevicesScreen, app);
  await layOut();

  await pan(null, -2 * ROW);
  await pan('D', 0);
  expect(screen.UNSAFE_getByType(FlatList).props.scrollEnabled).toBe(true);
  expect(order()).toBe('ABCD');
  await pan('A', 2 * ROW);
  await waitFor(() => expect(order()).toBe('BCAD'));
});
