// QrCamera for the browser: the webcam, decoded with jsQR.
import jsQR from 'jsqr';
import {useEffect, useEffectEvent, useRef} from 'react';

const SCAN_INTERVAL_MS = 150;
const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** A page cannot open the browser's settings. */
export const openCameraSettings = null;

const readCode = (video, context) => {
  const {videoWidth: width, videoHeight: height} = video;
  if (video.readyState < video.HAVE_CURRENT_DATA) {
    return null;
  }
  Object.assign(context.canvas, {width, height});
  context.drawImage(video, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height);
};

export const QrCamera = ({active, onCodes, onProblem}) => {
  const video = useRef(null);
  const report = useEffectEvent(onCodes);

  useEffect(() => {
    if (!active) {
      return undefined;
    }
    const element = video.current;
    const context = document
      .createElement('canvas')
      .getContext('2d', {willReadFrequently: true});
    const opening = navigator.mediaDevices
      .getUserMedia({video: {facingMode: 'environment'}})
      .then(
        stream => {
          element.srcObject = stream;
          return stream.getTracks();
        },
        error => {
          onProblem(error.name === 'NotAllowedError' ? 'denied' : 'noCamera');
          return [];
        },
      );
    const timer = setInterval(() => {
      const code = readCode(element, context);
      if (code) {
        report([code.data]);
      }
    }, SCAN_INTERVAL_MS);

    return () => {
      clearInterval(timer);
      opening.then(tracks => tracks.forEach(track => track.stop()));
    };
  }, [active, onProblem]);

  return <video ref={video} autoPlay muted playsInline style={VIDEO_STYLE} />;
};
