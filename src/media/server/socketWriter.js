// Writes to a player's socket, and counts what the player has yet to take.

export const createSocketWriter = socket => {
  let backlogBytes = 0;
  const forgetBacklog = () => {
    backlogBytes = 0;
  };
  socket.on('drain', forgetBacklog);

  return {
    write(bytes) {
      backlogBytes = socket.write(bytes) ? 0 : backlogBytes + bytes.length;
    },
    backlogBytes: () => backlogBytes,
    forgetBacklog,
  };
};
