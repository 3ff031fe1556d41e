// One run of the Device Form's Test, with details that are not saved yet.
import {fromFailure, toFailure} from '../../core/RecorderError.js';
import {createLoginAttempts} from '../loginAttempts.js';
import {runChecks} from './checks.js';
import {
  doubtStranger,
  findOffer,
  mayBeElsewhere,
  recognise,
} from './recognition.js';

/**
 * `onChange` gets the changed fields of a login's IDLE, and `checks`, `offer`
 * and `isLooking` for one. `onOutcome` is as for `createLoginAttempts`.
 */
export const startConnectionTest = ({
  engine,
  device,
  password,
  onChange,
  onOutcome,
  onCancel,
}) => {
  const finder = engine.createFinder();
  const client = engine.createClient(device);
  let isStopped = false;
  let recognition = {};
  let checks = {};

  const tell = changes => isStopped || onChange(changes);

  const check = async info => {
    await runChecks(client, {device, info}, (name, line) => {
      checks = {...checks, [name]: line};
      tell({checks});
    });
    // The client stays for its report, but holds no login at the recorder.
    await client.suspend();
  };

  const lookElsewhere = async failure => {
    if (mayBeElsewhere(failure, device)) {
      tell({isLooking: true});
      // Left awake, the client would go on trying the wrong port.
      await client.suspend();
      tell({
        offer: await findOffer(finder, device, recognition),
        isLooking: false,
      });
    }
  };

  const connect = request =>
    client.connect(request).catch(error => {
      throw fromFailure(doubtStranger(toFailure(error), device, recognition));
    });

  const attempts = createLoginAttempts({
    client: {connect},
    device,
    onChange: tell,
    onCancel,
    onOutcome: outcome => {
      onOutcome(outcome);
      return outcome.info
        ? check(outcome.info)
        : lookElsewhere(outcome.failure);
    },
  });

  recognise(finder, device).then(result => {
    recognition = result;
    if (result.failure) {
      tell({connecting: false, failure: result.failure});
      lookElsewhere(result.failure);
    } else if (!isStopped) {
      attempts.connect({password});
    }
  });

  return {
    report: async () => {
      const {found = null} = recognition;
      return `Detected: ${JSON.stringify(found)}\n${await client.report()}`;
    },
    stop: () => {
      isStopped = true;
      attempts.abandon();
      return Promise.all([finder.close(), client.close()]);
    },
  };
};
