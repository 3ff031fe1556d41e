// Types the commands of docs/peer-to-peer.md on a server and at a site, between two NATs.
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {createMachine} from './machine.js';
import {
  buildNatNetwork,
  RECORDER_HOST,
  RECORDER_PASSWORD,
  RENDEZVOUS,
} from './natBed.js';
import {until} from './until.js';

const COMMANDS = readFileSync(
  new URL('../../docs/peer-to-peer.md', import.meta.url),
  'utf8',
)
  .replaceAll('\\\n', '')
  .replace(/203\.0\.113\.10|meet\.example\.com/g, RENDEZVOUS.host)
  .match(/^dvr-viewer .*/gm);
const command = pattern => `exec ${COMMANDS.find(line => pattern.test(line))}`;

const setUpServer = async (server, certificate) => {
  if (certificate) {
    server.write('/etc/ssl/fullchain.pem', readFileSync(certificate.cert));
    server.write('/etc/ssl/privkey.pem', readFileSync(certificate.key));
  }
  const installing = server.start(
    command(certificate ? /--cert/ : /--install-service/),
  );
  await server.serviceFrom(installing, 'dvr-server');
  assert.equal(await installing.exited, 0);
  assert.equal(
    /address book is off/.test(installing.printed.stderr),
    !certificate,
  );
  return (await server.json(command(/server invite/))).invitation;
};

/** Gives the phone's host, and the fields of the QR code. */
export const followGuide = async (namespaces, {nat, type, certificate}) => {
  const network = buildNatNetwork(namespaces, nat);
  const server = createMachine(network.net, namespaces.folder);
  const trusted = certificate && {NODE_EXTRA_CA_CERTS: '/etc/trusted.pem'};
  const site = createMachine(network.site, namespaces.folder, trusted);
  if (trusted) {
    site.write(
      trusted.NODE_EXTRA_CA_CERTS,
      readFileSync(certificate.cert),
      0o644,
    );
  }
  const [invitation] = await Promise.all([
    setUpServer(server, certificate),
    network.simulate(type),
  ]);

  const terminal = site.start(
    `exec script -qec '${command(/link setup/)}' /dev/null`,
  );
  for (const [question, answer] of [
    [/Invitation:/, invitation],
    [new RegExp(`Enrol .* at ${RECORDER_HOST}:80`), ''],
    [/User ID/, ''],
    [/Password:/, RECORDER_PASSWORD],
    [/as a service/, ''],
  ]) {
    await terminal.until(question);
    terminal.type(`${answer}\r`);
  }
  await site.serviceFrom(terminal, 'dvr-link');
  assert.equal(await terminal.exited, 0);

  const code = JSON.parse(/\{[^]*\}/.exec(terminal.printed.stdout)[0]);
  const status = await until(async () =>
    (await server.json(command(/server status/))).find(({online}) => online),
  );
  assert.deepEqual(
    [code.name, status.site, status.serialNumbers],
    ['Shop', 'Shop', [code.serialNumber]],
  );
  return {phone: network.phone, code};
};
