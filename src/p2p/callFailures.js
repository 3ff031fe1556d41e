// Why a call to a site link ended.
import {fromFailure, RecorderError} from '../core/RecorderError.js';

export const notLetIn = () =>
  new RecorderError(
    'authFailed',
    'The site link refused the user ID or password. If the recorder’s was changed, the link may hold the old password',
    {reason: 'unpaired'},
  );

export const tooManyGuesses = secondsLeft =>
  new RecorderError(
    'lockedOut',
    'The site link has had too many wrong passwords',
    {secondsLeft},
  );

export const recorderUnreachable = cause =>
  cause === 'certificate'
    ? new RecorderError(
        'unreachable',
        'The recorder has a new certificate: enrol it at the site link again',
        {reason: 'linkCertificate'},
      )
    : new RecorderError(
        'unreachable',
        'The site link cannot reach the recorder',
        {reason: 'behindLink'},
      );

const noLink = ({reason, since}) => {
  if (reason === 'unknown') {
    return new RecorderError(
      'linkOffline',
      'This serial number is unknown to the server: check it against the label',
      {reason},
    );
  }
  const time = Number.isInteger(since) && new Date(since).toJSON();
  return time
    ? new RecorderError(
        'linkOffline',
        `The site has been offline since ${time}`,
        {reason: 'since', since},
      )
    : new RecorderError('linkOffline', 'The site is offline');
};

/** Anyone on the way can write an `ended` message, so it only picks among our own. */
export const endedBecause = message => {
  switch (message.error) {
    case 'authFailed':
      return notLetIn();
    case 'lockedOut':
      return tooManyGuesses(Number(message.secondsLeft) || 0);
    case 'busy':
      return new RecorderError('busy', 'Too many calls: wait a minute', {
        reason: 'calls',
      });
    default:
      return noLink(message);
  }
};

/** A failure that opened under the pairing key: the true link's own word. */
export const sealedRefusal = failure =>
  Object.assign(fromFailure(failure), {isSealed: true});
