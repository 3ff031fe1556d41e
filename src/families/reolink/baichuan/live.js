// Live video and stills.
import pLimit from 'p-limit';
import {MAX_REPLY_BYTES} from '../../../core/limits.js';
import {throwIfAborted, unlessAborted} from '../../../core/waiting.js';
import {ByteQueue} from '../../../net/ByteQueue.js';
import {expectJpeg} from '../../../net/http/httpFailures.js';
import {createPushedSource} from '../../shared/pushedSource.js';
import {cameraOffline} from '../cameras.js';
import {MESSAGE, REFUSED, failureOf, isSuccess, lacking} from './messages.js';
import {startTransfer, streamOf} from './transfer.js';

const explain = error =>
  error?.details?.status === REFUSED ? cameraOffline(error.details) : error;

export const createLive = link => {
  const {session, timers, cameraOf} = link;
  // The parts of two pictures could not be told apart.
  const inTurn = pLimit(1);

  const openLive = (request, sink) => {
    const camera = cameraOf(request.channel);
    const {streamType, streamNumber} = streamOf(camera, request.stream);
    const channelId = camera.id;
    const address = streamNumber * 256 + channelId;
    const handle = camera.lens > 0 ? address : streamNumber * 256;
    const plan = {
      audio: request.audio,
      start: {
        id: MESSAGE.startLive,
        address,
        body: {Preview: {channelId, handle, streamType}},
      },
      stop: {
        id: MESSAGE.stopLive,
        address,
        body: {Preview: {channelId, handle}},
      },
    };
    const transfer = startTransfer(link, plan, {
      video: frame =>
        frame.key || output.hasPicture()
          ? output.video(frame)
          : output.heardVideo(),
      heardVideo: () => output.heardVideo(),
      audio: (track, frame) => output.audio(track, frame),
      end: error => output.end(explain(error)),
    });
    const output = createPushedSource(timers, request, sink, transfer);
    return output.opened;
  };

  const fetchStill = async ({channel, small, signal}) => {
    throwIfAborted(signal);
    const {id: channelId, lens} = cameraOf(channel);
    const Snap = {
      channelId,
      logicChannel: lens,
      time: 0,
      fullFrame: 0,
      streamType: small ? 'sub' : 'main',
    };
    const picture = new ByteQueue();
    let size = null;
    const onReply = reply => {
      if (!isSuccess(reply)) {
        throw explain(failureOf(reply));
      }
      if (size === null) {
        size = Number(reply.document().Snap?.pictureSize);
      } else {
        picture.push(reply.bytes());
      }
      if (!(size > 0 && size <= MAX_REPLY_BYTES) || reply.isEmpty) {
        throw lacking(MESSAGE.still, 'whole picture');
      }
      return picture.length >= size && picture.take(size);
    };
    const connection = await session.commandConnection();
    const request = {id: MESSAGE.still, channelId, body: {Snap}};
    const body = await connection.collect(request, onReply);
    return expectJpeg({status: 200, body});
  };

  return {
    openLive,
    still: request =>
      unlessAborted(inTurn(fetchStill, request), request.signal),
  };
};
