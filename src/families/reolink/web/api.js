// Logged-in commands, singly or in batches, one request at a time.
import pLimit from 'p-limit';
import {expectJpeg} from '../../../net/http/httpFailures.js';
import {throwIfAborted, unlessAborted} from '../../../core/waiting.js';
import {
  NOT_LOGGED_IN,
  failureOf,
  isRefusal,
  parseResults,
  valueOf,
} from './replies.js';
import {createTokenKeeper} from './token.js';
import {commandPath, createTransport, resultsOf} from './transport.js';

const LARGEST_BATCH = 35;
const LONGEST_ERROR_BYTES = 1024;

export const createApi = context => {
  const transport = createTransport(context);
  const tokens = createTokenKeeper(transport, context);
  const {withToken} = tokens;
  const inTurn = pLimit(1);

  const send = (commands, {signal, timeoutMs}) =>
    withToken(async token => {
      throwIfAborted(signal);
      const results = resultsOf(
        await transport.post(commands, {token, signal, timeoutMs}),
      );
      if (results.every(({error}) => error?.rspCode === NOT_LOGGED_IN)) {
        throw failureOf(results[0]);
      }
      return results;
    });

  const sendBatch = async (commands, options) => {
    const results = await send(commands, options);
    if (results.length === commands.length) {
      return results;
    }
    // A batch can come back as a single error.
    const singles = [];
    for (const command of commands) {
      singles.push((await send([command], options))[0]);
    }
    return singles;
  };

  /** One result for each `{cmd, param}`, refusals included. */
  const batch = async (commands, options = {}) => {
    const results = [];
    for (let at = 0; at < commands.length; at += LARGEST_BATCH) {
      const part = commands.slice(at, at + LARGEST_BATCH);
      results.push(
        ...(await unlessAborted(
          inTurn(sendBatch, part, options),
          options.signal,
        )),
      );
    }
    return results;
  };

  return {
    transport,
    withToken,
    recognise: tokens.recognise,
    batch,
    call: async (command, options) =>
      valueOf((await batch([command], options))[0]),
    /** The values of a batch, with undefined for each command that is refused. */
    values: async (commands, options) =>
      (await batch(commands, options)).map(result =>
        isRefusal(result) ? undefined : result.value,
      ),
    /** Skips the queue, so that a camera is not left turning behind a slow search. */
    callAtOnce: async command => valueOf((await send([command], {}))[0]),

    still: (fields, signal) =>
      withToken(async token => {
        const path = commandPath('Snap', {
          ...fields,
          // The guide asks for a changing value here, against caches.
          rs: context.timers.now(),
          token,
        });
        const reply = await transport.request({path, signal});
        if (reply.body.length < LONGEST_ERROR_BYTES) {
          parseResults(reply.text)?.forEach(valueOf);
        }
        return expectJpeg(reply);
      }),

    async close() {
      await tokens.close();
      transport.close();
    },
  };
};
