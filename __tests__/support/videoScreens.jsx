// Mounts Live or Search on the scripted client, and plays the user's and the player's part.
// The test file mocks src/platform/engine and src/platform/players/Player.
/* eslint-env jest */
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {createFakeClient} from './fakeClient';
import {OpenRecorder} from '../../src/hooks/video/OpenRecorder';
import {createAppStore} from '../../src/store';
import {loadList} from '../../src/store/devicesSlice';
import {engine} from '../../src/platform/engine';
import {renderScreen, setAppState, setOffline} from './renderScreen';

export const DEVICE = {
  id: 'shop',
  name: 'Shop',
  type: 'onvif',
  connectionMethod: 'ipPort',
  host: 'shop.example',
  port: 80,
  serialNumber: null,
  userId: 'admin',
  channelCount: 16,
};

export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export const turnPhone = async orientation => {
  const [width, height] = orientation === 'landscape' ? [740, 360] : [360, 740];
  const size = {width, height, scale: 2, fontScale: 1};
  await act(async () => Dimensions.set({window: size, screen: size}));
};

export const openScreen = async (Screen, script, device, orientation) => {
  setOffline(false);
  await setAppState('active');
  await turnPhone(orientation);
  const client = createFakeClient(script);
  engine.createClient = () => client;
  engine.demoDevices = async () => [{...DEVICE, ...device}];
  const store = createAppStore();
  await store.dispatch(loadList());
  const Connected = props => (
    <OpenRecorder deviceId={DEVICE.id}>
      <Screen {...props} />
    </OpenRecorder>
  );
  renderScreen(Connected, {params: {deviceId: DEVICE.id}, store});
  await pass();
  return Object.assign(client, {
    store,
    /** The arguments of each call of `method`. */
    callsOf: method =>
      client.calls
        .filter(([name]) => name === method)
        .map(call => call.slice(1)),
    openChannels: () =>
      [...client.streams.values()].map(({channel}) => channel),
  });
};

export const button = name => screen.getByRole('button', {name});

export const press = async (...names) => {
  for (const name of names) {
    fireEvent.press(button(name));
    await pass();
  }
};

export const players = () => screen.UNSAFE_queryAllByType('Player');

export const showPictures = () =>
  act(async () => players().forEach(({props}) => props.onPicture?.()));

/** The accessible name of each tile, such as "Channel 1, Playing". */
export const tileNames = () =>
  screen
    .getAllByRole('img', {name: /^Channel/})
    .map(({props}) => props['aria-label']);

export const tapGesture = async (testId, point) => {
  const states = [State.BEGAN, State.ACTIVE, State.END];
  await act(async () =>
    fireGestureHandler(
      getByGestureTestId(testId),
      states.map(state => ({state, ...point})),
    ),
  );
  await pass();
};
