// Who holds each serial number: a site's ID, or the key of a link that uses the
// shared token. The first keeps it until the operator frees it. That is one file
// a serial, so that commands work beside a running server.

const fileOf = serial => `claims/${serial}`;

export const openClaims = folder => {
  const holderOf = serial => folder.read(fileOf(serial));
  /** Whether there was a claim to free. */
  const free = serial => folder.remove(fileOf(serial));

  return {
    holderOf,
    free,

    /** Whether `holder` has it now. A link that becomes a site keeps what its key held. */
    claim: (serial, {holder, publicKey}) => {
      const before = holderOf(serial);
      const isAllowed = [null, holder, publicKey].includes(before);
      if (isAllowed && before !== holder) {
        folder.write(fileOf(serial), holder);
      }
      return isAllowed;
    },

    freeAllOf: holder =>
      folder
        .list('claims')
        .filter(serial => holderOf(serial) === holder)
        .forEach(free),
  };
};
