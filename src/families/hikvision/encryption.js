// Hik-Connect's stream encryption leaves video that arrives as usual, and that nothing here can decode.
import {RecorderError} from '../../core/RecorderError.js';
import {ignore} from '../../core/waiting.js';
import {textOf} from '../../net/xml.js';
import {ifKnownSoon, orElse} from '../shared/facts.js';
import {onceEach} from '../shared/onceEach.js';

// The question is asked beside a handshake of several round trips, so its answer is seldom waited for.
const SETTING_WAIT_MS = 300;

// No source gives the name of the reply's root.
const readIsOn = reply =>
  Object.values(reply).some(root => textOf(root.enabled) === 'true');

/** Gives a wrapper for `open(request, sink)`, which then fails while the setting is on. */
export const createEncryptionCheck = ({timers}, isapi) => {
  const isOn = onceEach(() =>
    isapi('Security/videoEncryption').then(readIsOn, orElse(false)),
  );

  return open => async (request, sink) => {
    const asking = isOn();
    const opening = open(request, sink);
    // Its failure is returned below, unless encryption explains it.
    const source = await opening.catch(ignore);
    try {
      if (await ifKnownSoon(timers, asking, SETTING_WAIT_MS)) {
        // The owner may switch it off, and retry.
        isOn.forget();
        throw new RecorderError(
          'scrambled',
          'Stream encryption is on. Switch it off at the recorder, under Network, Platform Access (Hik-Connect).',
          {
            asked: 'GET /ISAPI/Security/videoEncryption',
            got: 'enabled',
          },
        );
      }
    } catch (error) {
      await source?.close();
      throw error;
    }
    return opening;
  };
};
