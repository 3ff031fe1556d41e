// What Test has found so far, as the lines of its checklist.
import {policyOf} from '../../core/failures.js';

/**
 * @typedef {object} Line
 * @property {string} name Its text is `devices.test.lines.<name>`.
 * @property {'passed' | 'failed' | 'warned' | 'running' | 'untried'} state
 * @property {import('../../core/RecorderError').Failure} [failure]
 * @property {string} [note] Its text is `devices.test.notes.<note>`.
 */

const TO_THE_SITE = ['server', 'site'];
const TO_LOGIN = ['reached', 'recognised', 'login'];
const AFTER_LOGIN = ['channels', 'video', 'recordings'];

// By a failure's `code_reason`, code or kind: the line that fails, and the last that it proves.
const BLAME = {
  rendezvousUnreachable: ['server'],
  busy_calls: ['server'],
  linkOffline: ['site', 'server'],
  unreachable_noPath: ['site', 'server'],
  unreachable_behindLink: ['reached', 'site'],
  unreachable_linkCertificate: ['reached', 'site'],
  authFailed_pairing: ['login'],
  authFailed_unpaired: ['login'],
  unsupported_webRtc: ['reached'],
  unreachable_tls: ['recognised', 'reached'],
  wrongType: ['recognised', 'reached'],
  badReply: ['recognised', 'reached'],
  // An RTSP camera may turn a path down before it looks at the login.
  noSignal: ['video', 'recognised'],
  unplayable: ['video', 'login'],
  offline: ['reached'],
  local: ['login'],
  internal: ['login'],
};

const linesOfFailure = failure => {
  const {code, reason} = failure;
  const [failed, proven] = BLAME[`${code}_${reason}`] ??
    BLAME[code] ??
    BLAME[policyOf(failure).kind] ?? ['login', 'recognised'];
  const isAboutSite = [failed, proven].some(name => TO_THE_SITE.includes(name));
  const names = [
    ...(isAboutSite ? TO_THE_SITE : []),
    ...TO_LOGIN,
    ...AFTER_LOGIN,
  ];
  return names.map((name, index) =>
    name === failed
      ? {name, state: 'failed', failure}
      : {name, state: index <= names.indexOf(proven) ? 'passed' : 'untried'},
  );
};

/**
 * `failure` is the login's. `checks` has the finished lines that follow it, by name.
 * @returns {Line[]}
 */
export const checklistOf = ({failure, checks}) => {
  if (failure) {
    return linesOfFailure(failure);
  }
  const running = AFTER_LOGIN.find(name => !checks[name]);
  return [
    ...TO_LOGIN.map(name => ({name, state: 'passed'})),
    ...AFTER_LOGIN.map(name => ({
      name,
      state: name === running ? 'running' : 'untried',
      ...checks[name],
    })),
  ];
};
