// A page with one Player, which notes all that it reports.
import {createRoot} from 'react-dom/client';
import {Player} from '../../src/platform/players/Player';

const root = createRoot(document.body.appendChild(document.createElement('p')));
const seen = {pictures: 0, position: null, failures: []};

export const show = props =>
  root.render(
    <Player
      {...props}
      style={SIZE}
      onPicture={() => seen.pictures++}
      onPosition={seconds => (seen.position = seconds)}
      onFailure={reason => seen.failures.push(reason)}
    />,
  );

const SIZE = {width: 160, height: 90};

const isLit = video => {
  const canvas = new OffscreenCanvas(8, 8).getContext('2d');
  canvas.drawImage(video, 0, 0, 8, 8);
  const {data} = canvas.getImageData(0, 0, 8, 8);
  return data.some((value, at) => at % 4 < 3 && value > 50);
};

export const look = () => {
  const video = document.querySelector('video');
  const {buffered} = video ?? {};
  return {
    ...seen,
    isLit: Boolean(video) && isLit(video),
    size: `${video?.videoWidth}x${video?.videoHeight}`,
    isWaiting: video?.readyState < HTMLMediaElement.HAVE_FUTURE_DATA,
    audioBytes: video?.webkitAudioDecodedByteCount,
    ranges: Array.from({length: buffered?.length}, (_, index) => [
      buffered.start(index),
      buffered.end(index),
    ]),
  };
};
