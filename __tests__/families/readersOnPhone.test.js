// The phone's JavaScript engine reads recordings as Node does.
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {runInHermes, skipWithoutHermes} from '../support/hermes.js';
import {skipWithout} from '../support/needs.js';
import {H264, INDEX_FIRST, encodeFile} from '../support/recordingFiles.js';
import {run} from './readersOnPhone.js';

const KEY_THEN_DELTA =
  '000001fc02190a0a2531c66a14000000 0000016742001eda 00000168ce80 000001658884 000001fd06000000 000001419a55';

test(
  'FLV, MP4 and Xiongmai frames in Hermes',
  {skip: skipWithoutHermes || skipWithout('ffmpeg')},
  async () => {
    const files = {
      flv: encodeFile(`${H264} -c:a aac -f flv`),
      mp4: encodeFile(`${H264} ${INDEX_FIRST}`),
      dvrip: Buffer.from(KEY_THEN_DELTA.replaceAll(' ', ''), 'hex'),
    };
    const inNode = run(files);
    assert.deepEqual(
      inNode.frames.map(frames => frames.filter(({nals}) => nals).length),
      [50, 50, 2],
    );
    assert.deepEqual(
      await runInHermes(new URL('./readersOnPhone.js', import.meta.url), files),
      inNode,
    );
  },
);
