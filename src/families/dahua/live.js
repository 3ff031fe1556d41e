// Dahua's live video and stills.
import {isNoTunnel} from '../../net/rtsp/rtspClient.js';
import {createFallback} from '../shared/fallback.js';

const WEB_SOCKET = {
  kind: 'webSocket',
  path: '/rtspoverwebsocket',
  protocol: 'binary',
};

export const createLive = ({rtsp, device, numbers, takeStill}) => {
  const withTunnel = createFallback([WEB_SOCKET, {kind: 'http'}], isNoTunnel);

  const addressOf = async (number, stream, tunnel) => ({
    path:
      `/cam/realmonitor?channel=${number}&subtype=${stream === 'sub' ? 1 : 0}` +
      (tunnel === WEB_SOCKET ? '&proto=Private3' : ''),
    reportedPort: await device.streamPort(),
    tunnel,
  });

  const findCamera = async (number, tunnel) =>
    rtsp.describe(await addressOf(number, 'main', tunnel));

  const withStreamNumber = numbers.forStreams('streams', findCamera);
  const withTunnelNumber = numbers.forStreams('tunnels', number =>
    withTunnel(tunnel => findCamera(number, tunnel)),
  );
  const withStillNumber = numbers.probed('stills', takeStill);

  const open = async (number, {stream, tunnel, notices, ...options}, sink) => {
    const address = await addressOf(number, stream, tunnel);
    return {
      ...(await rtsp.openSource({...options, ...address}, sink)),
      notices,
    };
  };

  return {
    withStreamNumber,
    openLive: (request, sink) =>
      withStreamNumber(request.channel, (number, more) =>
        open(number, {...request, ...more}, sink),
      ),
    openLiveOnWebPort: (request, sink) =>
      withTunnelNumber(request.channel, (number, more) =>
        withTunnel(tunnel => open(number, {...request, ...more, tunnel}, sink)),
      ),
    // No call is known for a smaller one.
    still: ({channel, signal}) =>
      withStillNumber(channel, number => takeStill(number, signal)),
  };
};
