// link setup: from an invitation to a running site.
import {nodeUdp} from '../../node/udp.js';
import {describeTaken, joinServer} from '../../services/link/registration.js';
import {openLinkStore} from '../../services/link/store.js';
import {readInvitation} from '../../services/rendezvous/invitation.js';
import {
  installService,
  requireServiceSupport,
  whyNoService,
} from '../../services/systemd.js';
import {RecorderError} from '../../src/core/RecorderError.js';
import {systemTimers as timers} from '../../src/core/timers.js';
import {createNamer} from '../../src/devices/names.js';
import {FAMILIES} from '../../src/families/index.js';
import {formatHostPort} from '../../src/net/hosts.js';
import {createNodeEngine} from '../nodeEngine.js';
import {checkRecorder, enrol} from './enrolment.js';
import {printProgress} from './output.js';
import {ask, askYesOrNo} from './questions.js';

/** Null where the folder has joined a server, and no new invitation is given. */
const askInvitation = async store => {
  const given = process.env.DVR_INVITATION;
  if (!given && store.membership.read()) {
    return null;
  }
  if (!given && !process.stdin.isTTY) {
    throw new RecorderError('badInput', 'Set DVR_INVITATION');
  }
  const invitation = readInvitation(given || (await ask('Invitation:')));
  if (!invitation) {
    throw new RecorderError(
      'badInput',
      'That is not a whole invitation: copy it again from "dvr-viewer server invite"',
    );
  }
  return invitation;
};

const describe = found =>
  [
    found.model ?? found.type,
    found.serialNumber ?? [],
    'at',
    formatHostPort(found),
  ]
    .flat()
    .join(' ');

/** Anything can answer a search, so the user confirms each before it gets a login. */
const askLogin = async (found, options, enrolled) => {
  const {type, host, port, tls} = found;
  const isNew = !enrolled.includes(found.serialNumber);
  let isWanted = await askYesOrNo(
    `Enrol ${describe(found)}${isNew ? '' : ' again'}?`,
    isNew,
  );
  while (isWanted) {
    const user = options.user ?? ((await ask('User ID [admin]:')) || 'admin');
    try {
      return [await checkRecorder({...options, type, host, port, tls, user})];
    } catch (error) {
      if (!(error instanceof RecorderError)) {
        throw error;
      }
      printProgress(error.message);
      isWanted = await askYesOrNo('Try again?');
    }
  }
  return [];
};

const checkNearby = async (options, enrolled) => {
  printProgress('Looking for recorders on this network…');
  const finder = createNodeEngine({
    udp: options.lan ? nodeUdp : null,
  }).createFinder();
  const nearby = (await finder.discover()).filter(
    ({type}) =>
      FAMILIES[type].p2p && type === (options.type?.toLowerCase() ?? type),
  );
  const mayAsk = nearby.length > 0 && process.stdin.isTTY;
  if (!mayAsk && enrolled.length === 0) {
    throw new RecorderError(
      nearby.length > 0 ? 'badInput' : 'notFoundLocally',
      `Found ${nearby.map(describe).join('; ') || 'no recorder'}. Name one with --type, --host and --user.`,
    );
  }
  const checked = [];
  for (const found of mayAsk ? nearby : []) {
    checked.push(...(await askLogin(found, options, enrolled)));
  }
  return checked;
};

const checkNamed = async options => {
  if (options.type === undefined || options.user === undefined) {
    throw new RecorderError('badInput', 'Give --type and --user too');
  }
  return [await checkRecorder(options)];
};

const offerService = async ({dataDir, lan, installService: isWanted}) => {
  const obstacle = whyNoService(dataDir);
  const mayAsk = !obstacle && process.stdin.isTTY;
  if (
    isWanted ||
    (mayAsk &&
      (await askYesOrNo(
        'Run the link as a service, now and at each boot?',
        true,
      )))
  ) {
    const args = ['link', 'run', ...(lan ? [] : ['--no-lan'])];
    installService({name: 'dvr-link', description: 'site link', args, dataDir});
    printProgress('Installed the service dvr-link.');
  } else {
    printProgress(
      `${obstacle ? `${obstacle}. ` : ''}To serve the recorders, keep this running: dvr-viewer link run --data-dir ${dataDir}`,
    );
  }
};

export const setUp = async options => {
  const store = openLinkStore(options.dataDir);
  if (options.installService) {
    requireServiceSupport(options.dataDir);
  }
  const invitation = await askInvitation(store);
  const isNamed = options.host || options.serial;
  const enrolled = store.recorders.read().map(({serial}) => serial);
  const checked = await (isNamed
    ? checkNamed(options)
    : checkNearby(options, enrolled));

  // Last, so that a mistyped password does not use the invitation up.
  if (invitation) {
    const added = checked.map(({recorder}) => recorder.serial);
    const serials = [...new Set([...enrolled, ...added])];
    const taken = await joinServer({store, invitation, serials, timers});
    printProgress(
      `Joined the server at ${formatHostPort(invitation.address)}.`,
    );
    if (taken.length > 0) {
      printProgress(describeTaken(taken));
    }
  }
  const {site} = store.membership.read();
  const uniqueName = createNamer([]);
  for (const one of checked) {
    await enrol(store, {...one, name: uniqueName(one.name ?? site)});
  }
  await offerService(options);
};
