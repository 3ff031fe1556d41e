// Two seconds of video and sound, in a container that ffmpeg writes.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

export const H264 = '-c:v libx264 -preset veryfast -bf 2';
export const INDEX_FIRST = '-movflags faststart -f mp4';

export const encodeFile = options => {
  const folder = mkdtempSync(join(tmpdir(), 'reolink-'));
  try {
    const inputs =
      '-v error -f lavfi -i testsrc2=160x90:r=25:d=2 -f lavfi -i sine=r=16000:d=2 -g 25';
    execFileSync('ffmpeg', [
      ...`${inputs} ${options}`.split(' '),
      join(folder, 'clip'),
    ]);
    return readFileSync(join(folder, 'clip'));
  } finally {
    rmSync(folder, {recursive: true});
  }
};
