// Reolink's ping. The layout is other clients': no whole real reply is known.
const PING = Buffer.from([0xaa, 0xaa, 0, 0]);

export const reolinkPing = {
  port: 2000,
  replyTo: ({address}) => ({address, port: 3000}),
  answer(recorder, request, {host}) {
    if (!request.equals(PING)) {
      return null;
    }
    const reply = Buffer.alloc(388);
    reply.write('020000000004', 80, 'hex');
    PING.copy(reply, 104);
    reply.write(host, 108);
    reply.write('Simulated Reolink', 132);
    reply.write('02:00:00:00:00:04', 164);
    reply.write(recorder.serial, 228);
    return reply;
  },
};
