// The RTSP replies in a capture. A bare SDP file is one reply with no headers.
import {createRtspReader} from '../../src/net/rtsp/rtspReader.js';
import {readCapture} from './needs.js';

export const rtspRepliesIn = name => {
  const bytes = readCapture(name);
  if (name.endsWith('.sdp')) {
    return [{headers: {}, text: String(bytes)}];
  }
  const replies = [];
  createRtspReader({
    onMessage: reply => replies.push(reply),
    hasChannel: () => false,
  })(bytes);
  return replies;
};
