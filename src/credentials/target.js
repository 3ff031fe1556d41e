// What a password is bound to: everything that decides where it goes, and how.

export const holdsPassword = path => Boolean(path?.includes('{password}'));

export const sendsPasswordInPath = ({mainPath, subPath}) =>
  holdsPassword(mainPath) || holdsPassword(subPath);

/** Equal for two devices only if a password typed for one may go to the other. */
export const targetOf = device =>
  JSON.stringify([
    device.type,
    device.connectionMethod,
    device.host ?? null,
    device.port ?? null,
    device.streamPort ?? null,
    device.connectionMethod === 'p2p' ? device.serialNumber : null,
    Boolean(device.tls),
    device.userId,
    sendsPasswordInPath(device),
    // Only where set, as stored passwords are bound to the list without it.
    ...(device.serverKey ? [device.serverKey] : []),
  ]);

export const sameTarget = (one, other) => targetOf(one) === targetOf(other);
