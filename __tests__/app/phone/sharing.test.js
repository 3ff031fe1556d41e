// The phone's files and share sheet, on the libraries' own JavaScript.
import {AppState, NativeModules} from 'react-native';
import {
  keepSweeping,
  releaseClip,
  shareClip,
  shareStill,
  shareText,
} from '../../../src/platform/share';
import {openClipFile} from '../../../src/platform/share/clipFile';
import {phoneDisk as disk} from '../../support/phoneModules';

const MB = 1024 * 1024;
const HOUR_MS = 3600000;
const HEAD = Buffer.from('the index');
const piece = value => Buffer.alloc(MB, value);
const lastShared = () => disk.shared.at(-1);
const settle = () => new Promise(resolve => setTimeout(resolve));

const sweep = async (start = keepSweeping) => {
  start()();
  await settle();
};

const writePieces = async count => {
  const file = await openClipFile();
  for (let value = 0; value < count; value++) {
    await file.append(piece(value));
  }
  return file;
};

const {capacity, answerSheet} = disk;
afterEach(async () => {
  Object.assign(disk, {capacity, answerSheet});
  disk.age(HOUR_MS);
  await sweep();
  expect(disk.paths()).toEqual([]);
});

test('a clip is its head and then its samples, in little more than its own space', async () => {
  const writing = await writePieces(8);
  const file = await writing.finish(HEAD, {dataBytes: 8 * MB});
  await shareClip({file, name: 'Shop.mp4'});
  await shareClip({file, name: 'Shop.mp4'});
  await releaseClip(file);

  const whole = Buffer.concat([HEAD, ...[0, 1, 2, 3, 4, 5, 6, 7].map(piece)]);
  expect(lastShared().type).toBe('video/mp4');
  expect(lastShared().read().equals(whole)).toBe(true);
  expect(disk.mostUsedBytes).toBeLessThanOrEqual(whole.length + MB);
  expect(disk.largestCallBytes).toBeLessThan(1.4 * MB);
});

test('a clip stops short of filling the phone, and keeps the part that is asked for', async () => {
  disk.capacity = 19.5 * MB;
  const writing = await writePieces(3);
  await expect(writing.append(piece(3))).rejects.toMatchObject({
    code: 'saveFailed',
  });
  const file = await writing.finish(HEAD, {dataBytes: MB + 5});
  await shareClip({file, name: 'Shop.mp4'});
  await releaseClip(file);
  const kept = Buffer.concat([HEAD, piece(0), Buffer.alloc(5, 1)]);
  expect(lastShared().read().equals(kept)).toBe(true);
  expect(disk.usedBytes()).toBe(kept.length);
});

test('a clip that another app leaves no room to join is a failure, not a short file', async () => {
  const writing = await writePieces(2);
  disk.capacity = 2.5 * MB;
  await expect(writing.finish(HEAD, {dataBytes: 2 * MB})).rejects.toMatchObject(
    {code: 'saveFailed'},
  );
  await writing.discard();
  expect(disk.paths()).toEqual([]);
});

test('a name reaches the other app as it is', async () => {
  const name = '가게 #2 50%20 & レジ.jpg';
  await shareStill({name, jpegBase64: '/9j/2Q=='});
  expect(lastShared()).toMatchObject({name, type: 'image/jpeg'});
  expect([...lastShared().read()]).toEqual([0xff, 0xd8, 0xff, 0xd9]);
});

test('a dismissed sheet is no failure; a refused one and a full phone are', async () => {
  const report = {name: 'report.txt', text: '녹화기'};
  disk.answerSheet = async () => ({success: false, message: 'CANCELED'});
  await shareText(report);
  expect(String(lastShared().read())).toBe('녹화기');

  disk.answerSheet = () => Promise.reject(new Error('not_available'));
  await expect(shareText(report)).rejects.toMatchObject({code: 'saveFailed'});

  const sheetCount = disk.shared.length;
  disk.capacity = disk.usedBytes() + 4;
  await expect(shareText(report)).rejects.toMatchObject({code: 'saveFailed'});
  expect(disk.shared).toHaveLength(sheetCount);
});

test('a file stays while its sheet is open, and for an hour after', async () => {
  let closeSheet;
  disk.answerSheet = () => new Promise(resolve => (closeSheet = resolve));
  const sharing = shareText({name: 'report.txt', text: 'kept'});
  await settle();
  disk.age(2 * HOUR_MS);
  await sweep();
  closeSheet({success: true});
  await sharing;

  disk.age(HOUR_MS - 300000);
  const stop = keepSweeping();
  await settle();
  expect(String(lastShared().read())).toBe('kept');

  disk.age(300000);
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  await onAppState('active');
  stop();
  expect(disk.paths()).toEqual([]);
});

test('the start after a crash removes what was half written, but not what was just shared', async () => {
  const writing = await writePieces(2);
  await shareText({name: 'report.txt', text: 'kept'});

  let restarted;
  const {FileAccess, RNShare, QuickBase64} = NativeModules;
  jest.isolateModules(() => {
    const nativeSide = {FileAccess, RNShare, QuickBase64};
    Object.assign(require('react-native').NativeModules, nativeSide);
    restarted = require('../../../src/platform/share');
  });
  await sweep(restarted.keepSweeping);
  expect(disk.usedBytes()).toBe('kept'.length);
  await writing.discard();
});
