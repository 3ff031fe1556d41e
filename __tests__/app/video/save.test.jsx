// Search's clip sheet, on a scripted recorder whose saves the test ends by hand.
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {RecorderError} from '../../../src/core/RecorderError';
import {ClipModal} from '../../../src/modals/ClipModal';
import {openClipFile} from '../../../src/platform/share/clipFile';
import {SearchScreen} from '../../../src/screens/SearchScreen';
import {phoneDisk as disk} from '../../support/phoneModules';
import {openScreen, pass, press} from '../../support/videoScreens';

jest.mock('../../../src/platform/engine', () => ({
  engine: {passwords: {sweep: async () => {}}},
}));
jest.mock('../../../src/platform/players/Player', () => ({Player: 'Player'}));

const MIDNIGHT = Date.parse('2026-03-10T00:00Z');
const at = seconds => MIDNIGHT + seconds * 1000;
const recordings = [
  {channel: 3, start: at(-600), end: at(20), kind: 'normal'},
  {channel: 3, start: at(-10), end: at(20), kind: 'event'},
];

const {capacity} = disk;
beforeEach(() => {
  jest.useFakeTimers({now: at(9 * 3600)});
  Object.assign(disk, {capacity, shared: []});
});
afterEach(() => jest.useRealTimers());

const sheet = () => within(screen.UNSAFE_getByType(ClipModal));
const key = name => sheet().getByRole('button', {name});
const pressKeys = async (...names) => {
  for (const name of names) {
    fireEvent.press(key(name));
    await pass();
  }
};

const openSheet = async () => {
  const client = await openScreen(SearchScreen, {recordings});
  let saving;
  client.save = jest.fn(
    () => new Promise((resolve, reject) => (saving = {resolve, reject})),
  );
  client.cancelSave = jest.fn(async () =>
    saving.reject(new RecorderError('cancelled', 'Cancelled')),
  );
  const finish = async result => {
    const writing = await openClipFile();
    const file = await writing.finish(Buffer.from('clip'), {dataBytes: 0});
    const whole = {seconds: 31, missing: [], notices: [], failure: null};
    saving.resolve({file, start: at(-11), ...whole, ...result});
    await pass();
  };
  await press('Previous event', 'Save clip');
  await pass(1000);
  return {client, finish, request: () => client.save.mock.lastCall[0]};
};

test("an event across midnight is saved whole, under its first picture's time", async () => {
  const {client, finish, request} = await openSheet();
  expect(client.callsOf('pause')).toHaveLength(1);
  await pressKeys('Save clip');
  expect(request()).toMatchObject({channel: 3, from: at(-13), until: at(20)});

  const progress = {share: 0.5, seconds: 15, bytes: 7.5e6};
  await act(async () =>
    client.emit({type: 'saveProgress', name: request().name, ...progress}),
  );
  expect(sheet().getByText('Saving: 50%, 7.5 MB')).toBeTruthy();
  await finish({start: at(-14)});
  await pressKeys('Share');
  expect(disk.shared.map(({name}) => name)).toEqual(
    Array(2).fill('Shop - CH3 - 2026-03-09 23.59.46.mp4'),
  );
});

test('a moved end is shown in the video, a held key stops at 30 minutes, and gaps are told', async () => {
  const {client} = await openSheet();
  const seekCount = client.callsOf('playback').length;
  await pressKeys('Start, 1 minute earlier', 'Start, 5 seconds later');
  await pass(1000);
  expect(client.callsOf('playback').slice(seekCount)).toMatchObject([
    [at(-68), 'forward', 1, {paused: true, exact: true}],
  ]);

  fireEvent(key('End, 1 minute later'), 'longPress');
  for (let repeat = 0; repeat < 32; repeat++) {
    await pass(120);
  }
  expect(sheet().getByText('Length 30:00 (maximum)')).toBeTruthy();
  expect(sheet().getByText(/^Nothing was recorded for 28:32/)).toBeTruthy();
  expect(key('Start, 5 seconds earlier')).toBeDisabled();

  await pressKeys('Next camera');
  expect(sheet().getByText('Nothing was recorded at this time.')).toBeTruthy();
  expect(key('Save clip')).toBeDisabled();
});

test('what is missing is told before sharing, a worse retry costs nothing, and Done removes the file', async () => {
  const {finish} = await openSheet();
  const before = disk.paths();
  await pressKeys('Save clip');
  await finish({
    missing: [{start: at(5), end: at(20)}],
    failure: {code: 'unreadable'},
  });
  await pressKeys('Close', 'Retry', 'Cancel', 'Retry');
  await finish({seconds: 2, failure: {code: 'unreachable'}});
  expect(disk.paths()).toHaveLength(before.length + 1);
  expect(sheet().getByText(/^Missing.*00:00:05–00:00:20/)).toBeTruthy();
  await pressKeys('Done');
  expect([disk.shared, disk.paths()]).toEqual([[], before]);
});

test('too little space is refused before the recorder is asked', async () => {
  const {client} = await openSheet();
  disk.capacity = 20e6;
  await pressKeys('Save clip');
  expect(sheet().getByText(/Free at least 14 MB/)).toBeTruthy();
  expect(client.save).not.toHaveBeenCalled();
});

test('Cancel and leaving the screen end a save, and a tap beside the sheet does not', async () => {
  const {client} = await openSheet();
  await pressKeys('Save clip', 'Close');
  expect(client.cancelSave).not.toHaveBeenCalled();
  await pressKeys('Cancel', 'Save clip');
  expect(sheet().queryByText(/Stopped/)).toBeNull();
  screen.unmount();
  expect(client.cancelSave.mock.calls.flat()).toEqual(
    client.save.mock.calls.map(([{name}]) => name),
  );
});
