// Joins a phone's channel to a connection to the enrolled recorder.

const pipe = (from, to) => {
  from.on('data', bytes => to.write(bytes) || from.pause());
  to.on('drain', () => from.resume());
  from.once('close', () => to.end());
};

/** `connect(signal)` gives the recorder's socket. */
export const forward = (channel, connect) => {
  const connecting = new AbortController();
  channel.once('close', () => connecting.abort());
  connect(connecting.signal).then(
    socket => {
      channel.notify({connected: true});
      pipe(socket, channel);
      pipe(channel, socket);
      channel.once('close', () => socket.destroySoon());
    },
    ({details}) => {
      const isCertificate = details?.reason === 'linkCertificate';
      channel.notify({failed: isCertificate ? 'certificate' : 'unreachable'});
      channel.destroy();
    },
  );
};
