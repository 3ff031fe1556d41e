// Address-book entries for tests and benchmarks. No address here is ever dialled.

export const ipEntry = (name, changes) => ({
  name,
  groupName: 'General',
  type: 'onvif',
  connectionMethod: 'ipPort',
  host: 'shop.example',
  port: 80,
  serialNumber: null,
  userId: 'admin',
  streamType: 'auto',
  ...changes,
});

export const p2pEntry = (name, serialNumber, changes) =>
  ipEntry(name, {
    type: 'dahua',
    connectionMethod: 'p2p',
    host: 'meet.example',
    port: 8443,
    serialNumber,
    ...changes,
  });

/** An installer's book: a third peer-to-peer, a third behind one private address. */
export const manyEntries = count =>
  Array.from({length: count}, (_, n) => {
    const name = `Recorder ${n}`;
    const groupName = `Customer ${Math.floor(n / 10)}`;
    const host = n % 3 === 1 ? '192.168.1.64' : `site${n}.example`;
    return n % 3 === 0
      ? p2pEntry(name, `SERIAL${1000 + n}`, {groupName})
      : ipEntry(name, {groupName, host});
  });
