// Remakes simulator/clips. Needs an ffmpeg with libx264, libx265 and librsvg.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {CLIPS_DIR, PICTURES, TONE_HZ} from '../simulator/core/clips.js';
import {drawScene, SCENE_COUNT} from './clipScenes.js';

const CLIP_SECONDS = 4;
const GOP_SECONDS = 2;

const workDir = mkdtempSync(join(tmpdir(), 'dvr-clips-'));

const ffmpeg = (options, name) =>
  execFileSync(
    'ffmpeg',
    [...`-v error -y ${options}`.split(/\s+/), join(CLIPS_DIR, name)],
    {cwd: workDir, stdio: 'inherit'},
  );

const prepareScene = (index, label) => {
  for (const [name, text] of Object.entries(drawScene(index, label))) {
    writeFileSync(join(workDir, `${name}.svg`), text);
  }
};

// The figure leaves one edge as the clip ends, so the loop has no visible join.
const filmScene = (index, {width, height, fps}) => {
  const progress = `mod(t/${CLIP_SECONDS}+${((index * 3) % 5) / 10 + 0.3},1)`;
  const hold = `loop=-1:1,settb=1/${fps},setpts=N,fps=${fps}`;
  return `-i view.svg -i figure.svg -filter_complex
    [0]vignette=PI/6:dither=0,${hold}[view];[view][1]overlay=x='${progress}*(W+w)-w':y=206,scale=${width}:${height}`;
};

const makeVideo = (index, picture, encoder, name) => {
  const gop = picture.fps * GOP_SECONDS;
  ffmpeg(
    `${filmScene(index, picture)} -t ${CLIP_SECONDS} -pix_fmt yuv420p
      ${encoder}:keyint=${gop}:min-keyint=${gop}:scenecut=0:bframes=0`,
    name,
  );
};

const H264 = `-c:v libx264 -profile:v main -crf 26 -threads 1
  -bsf:v filter_units=remove_types=6 -x264-params ref=1`;
const H265 =
  '-c:v libx265 -crf 26 -x265-params log-level=error:info=0:open-gop=0:repeat-headers=1';

const makeTone = (sampleRate, seconds, format, name) =>
  ffmpeg(
    `-f lavfi -i sine=${TONE_HZ}:r=${sampleRate}:d=${seconds} ${format}`,
    name,
  );

try {
  for (let index = 0; index < SCENE_COUNT; index++) {
    const number = String(index + 1).padStart(2, '0');
    prepareScene(index, `CAM ${number}`);
    makeVideo(index, PICTURES.main, H264, `${number}-main.h264`);
    makeVideo(index, PICTURES.sub, H264, `${number}-sub.h264`);
    ffmpeg(
      `${filmScene(index, PICTURES.main)} -frames:v 1 -q:v 7`,
      `${number}.jpg`,
    );
  }
  prepareScene(1, 'H.265');
  makeVideo(1, PICTURES.main, H265, 'main.h265');
  makeTone(16000, 3, '-c:a aac -b:a 24k', 'tone.aac');
  makeTone(8000, 1, '-f mulaw', 'tone.pcmu');
  makeTone(8000, 1, '-f alaw', 'tone.pcma');
} finally {
  rmSync(workDir, {recursive: true});
}
