// RTSP through the web port, by whichever of a family's tunnels this model has.

/** Gives a function that runs `open(tunnel)`. A tunnel that the recorder lacks is not tried again. */
export const createTunnelChoice = tunnels => {
  let index = 0;
  const choose = open => {
    const tried = index;
    return open(tunnels[tried]).catch(error => {
      if (error.details?.reason !== 'tunnel' || tried === tunnels.length - 1) {
        throw error;
      }
      index = Math.max(index, tried + 1);
      return choose(open);
    });
  };
  return choose;
};
