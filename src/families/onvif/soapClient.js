// Calls a device's services.
import pLimit from 'p-limit';
import {createHttpClient} from '../../net/http/httpClient.js';
import {httpFailure, unrecognised} from '../../net/http/httpFailures.js';
import {isSuccess} from '../../net/http/replies.js';
import {RecorderError} from '../../core/RecorderError.js';
import {unlessAborted} from '../../core/waiting.js';
import {ifKnownSoon} from '../shared/facts.js';
import {createDeviceClock} from './clock.js';
import {actionOf, formatEnvelope, readEnvelope, toXml} from './envelope.js';
import {faultError} from './faults.js';
import {asksForLogin, createLogin} from './login.js';

const MAX_IN_FLIGHT = 4;
export const DEVICE_PATH = '/onvif/device_service';
export const CLOCK_CALL = 'tds:GetSystemDateAndTime';
// With these, and no SOAP, devices answer a request whose form they do not take.
const FORM_STATUSES = [200, 400, 415, 500];

export const createSoapClient = context => {
  const limit = pLimit(MAX_IN_FLIGHT);
  const clock = createDeviceClock(context);
  const paths = {tds: DEVICE_PATH};
  let speaksSoap = false;
  let namesAction = true;
  let isFormProven = false;
  let clockReading = null;

  // The cap is kept here, so that a token is made, or withheld, only when it can go.
  const http = createHttpClient(context, {
    maxInFlight: Infinity,
    openAhead: MAX_IN_FLIGHT,
    inspect: reply => {
      Object.assign(reply, {soap: readEnvelope(reply.text)});
      speaksSoap ||= Boolean(reply.soap);
      if (reply.soap?.fault?.locked) {
        throw new RecorderError('lockedOut', 'The account is locked');
      }
    },
  });

  const post = async (request, {token = '', anonymous}) => {
    const {operation, content, headerXml = '', action, path, signal} = request;
    const reply = await http.request({
      method: 'POST',
      path,
      signal,
      headers: {
        'Content-Type': `application/soap+xml; charset=utf-8${action ? `; action="${action}"` : ''}`,
      },
      body: formatEnvelope(
        token + headerXml,
        toXml({[operation]: content ?? ''}),
      ),
      anonymous,
      hasOwnLogin: true,
      isRefusal: asksForLogin,
    });
    if (operation === CLOCK_CALL) {
      clock.follow(reply);
    }
    return Object.assign(reply, {asked: operation.split(':')[1]});
  };

  const inForm = (request, withAction) => ({
    ...request,
    action: withAction ? actionOf(request.operation) : undefined,
  });

  const postLoggedIn = createLogin(context, {
    post,
    clock,
    askClock: () =>
      post(inForm({operation: CLOCK_CALL, path: DEVICE_PATH}, namesAction), {
        anonymous: true,
      }),
    clockRead: ({operation}) => operation !== CLOCK_CALL && clockReading,
    speaksSoap: () => speaksSoap,
  });

  const mayBeWrongForm = ({soap, status}) =>
    soap
      ? soap.fault && (soap.fault.blamesAction || !isFormProven)
      : FORM_STATUSES.includes(status);

  /** Pelco's cameras need the action named in Content-Type, and Illustra's refuse it there. */
  const postInEitherForm = async request => {
    const tried = namesAction;
    const reply = await postLoggedIn(inForm(request, tried));
    isFormProven ||= Boolean(reply.soap?.response);
    const other =
      mayBeWrongForm(reply) && (await postLoggedIn(inForm(request, !tried)));
    if (!other?.soap?.response) {
      return reply;
    }
    namesAction = !tried;
    return other;
  };

  const perform = async request => {
    const reply = await postInEitherForm(request);
    if (!speaksSoap) {
      throw unrecognised(reply);
    }
    if (reply.soap?.fault) {
      throw faultError(reply.soap.fault, reply.asked);
    }
    if (!reply.soap || !isSuccess(reply)) {
      throw httpFailure(reply);
    }
    return request.whole ? reply : reply.soap.response;
  };

  /**
   * `operation` has its service's prefix, as in `tds:GetServices`. Gives the
   * response element, or with `whole` the HTTP reply. `urgent` skips the queue.
   */
  const call = async (operation, content, options = {}) => {
    const {service = operation.split(':')[0], path = paths[service]} = options;
    if (!path) {
      throw new RecorderError(
        'unsupported',
        `The recorder has no ${operation}`,
      );
    }
    const run = () => perform({...options, path, operation, content});
    return unlessAborted(options.urgent ? run() : limit(run), options.signal);
  };

  return {
    call,
    clock,
    has: service => service in paths,
    addServices: more => Object.assign(paths, more, {tds: DEVICE_PATH}),
    /** Resolves whether or not the clock could be read. */
    readClock: signal => {
      clockReading = ifKnownSoon(
        context.timers,
        call(CLOCK_CALL, null, {signal, urgent: true}),
      );
      return clockReading;
    },
    pool: http.pool,
    close: http.close,
  };
};
