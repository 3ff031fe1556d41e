// Any RTSP camera or encoder, live only. The device's own paths say where the video is.
import {sendsPasswordInPath} from '../../credentials/target.js';
import {isDeclined, needsUser} from '../../core/failures.js';
import {RecorderError} from '../../core/RecorderError.js';
import {createRtspClient} from '../../net/rtsp/rtspClient.js';

export const createRtspDriver = context => {
  const {device, login, trust} = context;
  const rtsp = createRtspClient(context, {service: 'control'});
  const main = device.mainPath ?? device.subPath ?? '/';
  const templates = {main, sub: device.subPath ?? main};
  const channelCount = main.includes('{channel}')
    ? device.channelCount || 1
    : 1;

  const pathOf = (channel, stream) => {
    const values = {channel, user: login.userId, password: login.password};
    return templates[stream].replace(
      /\{(channel|user|password)\}/g,
      (_, name) => encodeURIComponent(values[name]),
    );
  };

  /** Without TLS, a password in a path is as open as Basic. */
  const checkConsent = () => {
    if (sendsPasswordInPath(device) && !device.tls && !trust.allowBasic) {
      throw new RecorderError(
        'consentNeeded',
        'The stream path would send the password in clear text',
      );
    }
  };

  /** RTSP has no login of its own, so the first stream is asked for. */
  const logIn = async signal => {
    try {
      await rtsp.describe({path: pathOf(1, 'main'), signal});
    } catch (error) {
      const wasAnswered = error.details?.status || isDeclined(error);
      if (!wasAnswered || needsUser(error)) {
        throw error;
      }
      // One dead channel does not fail the others, nor a dead main stream the sub.
      if (channelCount === 1) {
        await rtsp.describe({path: pathOf(1, 'sub'), signal});
      }
    }
  };

  /** Cameras answer an unknown path with 400, 451 or 454 as well as 404. */
  const explain = error => {
    throw error.code === 'noSignal' && error.details.status < 500
      ? new RecorderError('noSignal', 'The device has no stream at this path', {
          ...error.details,
          reason: 'path',
        })
      : error;
  };

  return {
    connect: async ({signal}) => {
      checkConsent();
      await logIn(signal).catch(explain);
      return {
        model: null,
        serialNumber: null,
        channels: Array.from({length: channelCount}, (_, index) => ({
          number: index + 1,
          name: null,
          ptz: false,
        })),
        clock: null,
        alarmOutputCount: 0,
        supportsReverse: false,
      };
    },
    openLive: ({channel, stream, audio, signal}, sink) =>
      rtsp
        .openSource({path: pathOf(channel, stream), audio, signal}, sink)
        .catch(explain),
    close: rtsp.close,
  };
};
