// The IP installer's scan. The layout is other clients': no real reply is known.
import {modelOf} from './device.js';

const ANSWERS = {'1 262': 0x0b, '6 334': 0x0c};

export const hanwhaScan = {
  port: 7701,
  replyTo: () => ({address: '255.255.255.255', port: 7711}),
  answer(recorder, request, {host, port}) {
    const kind = ANSWERS[`${request[0]} ${request.length}`];
    if (!kind) {
      return null;
    }
    const reply = Buffer.alloc(334);
    reply[0] = kind;
    reply.write('02:00:00:00:00:06', 19);
    reply.write(host, 37);
    reply.write(modelOf(recorder), 109, 10);
    reply.writeUInt16LE(port, 120);
    reply.write(modelOf(recorder), 293);
    return reply.subarray(0, request.length);
  },
};
