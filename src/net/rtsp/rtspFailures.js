// Names what an unwanted RTSP reply means.
import {RecorderError} from '../../core/RecorderError.js';

const CODES = {
  403: 'forbidden',
  405: 'unsupported',
  453: 'busy',
  457: 'noRecording',
  461: 'unsupported',
  490: 'lockedOut',
  501: 'unsupported',
  503: 'busy',
  505: 'unsupported',
  551: 'unsupported',
  560: 'busy',
  702: 'noRecording',
};
// How cameras turn down a SETUP over TCP. Only 461 is the standard's.
const TRANSPORT_REFUSALS = [406, 415, 461, 462];
// In playback these can be about the recording too.
const LIVE_TRANSPORT_REFUSALS = [400, 451, 501];
export const NO_VIDEO_TRACK = 'no video track';

export const udpOnly = details =>
  new RecorderError(
    'unsupported',
    'The camera refuses video over TCP, and UDP is not supported',
    {method: 'SETUP', asked: 'RTSP SETUP', ...details, reason: 'udpOnly'},
  );

export const rtspFailure = (method, status, isReplay) => {
  const details = {
    status,
    method,
    asked: `RTSP ${method}`,
    got: `RTSP ${status}`,
  };
  const message = `The recorder answered ${method} with RTSP ${status}`;
  const refusesTcp =
    TRANSPORT_REFUSALS.includes(status) ||
    (!isReplay && LIVE_TRANSPORT_REFUSALS.includes(status));
  if (method === 'SETUP' && refusesTcp) {
    return udpOnly(details);
  }
  if (CODES[status]) {
    return new RecorderError(CODES[status], message, details);
  }
  if (isReplay) {
    return new RecorderError(
      status === 404 ? 'noRecording' : 'badReply',
      message,
      details,
    );
  }
  // A camera that has described its video has a cable and power.
  return method === 'DESCRIBE'
    ? new RecorderError('noSignal', message, details)
    : new RecorderError('badReply', message, {
        ...details,
        reason: 'streamRefused',
      });
};

/** For a description with no video that plays. `offer` is its first video format, or null. */
export const unplayableVideo = offer => {
  const asked = 'RTSP DESCRIBE';
  if (!offer) {
    return new RecorderError('noSignal', 'The stream has no video', {
      asked,
      got: NO_VIDEO_TRACK,
    });
  }
  if (offer.isSecure) {
    return new RecorderError('unsupported', 'The camera sends only SRTP', {
      asked,
      got: 'SRTP',
      reason: 'srtp',
    });
  }
  const isMjpeg = /JPEG/.test(offer.encoding);
  const got = isMjpeg ? 'MJPEG' : (offer.encoding?.slice(0, 20) ?? 'unnamed');
  return new RecorderError(
    'unsupportedCodec',
    `The video is ${got}, not H.264 or H.265`,
    {
      asked,
      got,
      reason: isMjpeg ? 'mjpeg' : undefined,
    },
  );
};
