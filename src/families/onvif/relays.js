// Alarm outputs. No call reads a relay's state: it comes from the first events
// of a short subscription, where the device sends them at all.
import {splitUrl} from '../../net/messages.js';
import {RecorderError} from '../../core/RecorderError.js';
import {ignore} from '../../core/waiting.js';
import {asList, textOf} from '../../net/xml.js';
import {orElse, orUnknown} from '../shared/facts.js';
import {onceEach} from '../shared/onceEach.js';
import {actionOf, toXml, topicFilter} from './envelope.js';
import {readNotification} from './events.js';

const RELAY_TOPIC = 'Device/Trigger/Relay';
const MAX_PULLS = 6;
// Each costs a device that tells no state a second of waiting.
const MOST_FRUITLESS_READS = 3;

export const readRelayTokens = ({RelayOutputs}) =>
  asList(RelayOutputs)
    .map(relay => relay['@token'])
    .filter(Boolean);

/** `[token, isOn]` pairs, oldest first. */
export const readRelayStates = ({NotificationMessage}) =>
  asList(NotificationMessage)
    .map(readNotification)
    .filter(({topic, data}) => topic === RELAY_TOPIC && data.LogicalState)
    .map(({source, data}) => [
      source.RelayToken,
      /^(active|true)$/i.test(data.LogicalState),
    ]);

/** Axis names a subscription by these elements, which must come back as they were. */
const referenceParametersOf = text => {
  const start = /[<:]ReferenceParameters[^<>/]*>/.exec(text);
  const end = text.search(/<\/([\w.-]{1,32}:)?ReferenceParameters>/);
  const xml =
    start && end > 0 ? text.slice(start.index + start[0].length, end) : '';
  return xml.replace(/<([\w-]+):[\w.-]+(?=([^<>]*))/g, (tag, prefix, rest) => {
    const declaration = new RegExp(`\\sxmlns:${prefix}="[^"]*"`);
    return declaration.test(rest)
      ? tag
      : tag + (declaration.exec(text)?.[0] ?? '');
  });
};

export const createRelays = soap => {
  let tokens = null;
  let fruitlessReads = 0;
  let lastRead = null;

  // These calls keep the device namespace at the DeviceIO address too.
  const callDevice = (operation, content) =>
    soap.call(operation, content, {urgent: true}).catch(error => {
      if (error.code !== 'unsupported' || !soap.has('tmd')) {
        throw error;
      }
      return soap.call(operation, content, {urgent: true, service: 'tmd'});
    });

  const list = onceEach(async () => {
    tokens = await callDevice('tds:GetRelayOutputs').then(
      readRelayTokens,
      orElse([]),
    );
    return tokens;
  });

  const callEvents = (operation, content, {headerXml = '', ...options}) =>
    soap.call(operation, content, {
      ...options,
      headerXml: toXml({'wsa:Action': actionOf(operation)}) + headerXml,
    });

  const subscribe = async () => {
    const create = filter =>
      callEvents(
        'tev:CreatePullPointSubscription',
        {...filter, 'tev:InitialTerminationTime': 'PT60S'},
        {whole: true},
      );
    const reply = await create({
      'tev:Filter': topicFilter([RELAY_TOPIC]),
    }).catch(error =>
      error.details?.fault ? create() : Promise.reject(error),
    );
    const address = textOf(reply.soap.response.SubscriptionReference?.Address);
    if (!address) {
      throw new RecorderError('badReply', 'The subscription has no address');
    }
    return {
      path: splitUrl(address).path,
      headerXml: toXml({'wsa:To': address}) + referenceParametersOf(reply.text),
    };
  };

  const pullStates = async states => {
    const subscription = await subscribe();
    try {
      for (let pull = 0; pull < MAX_PULLS; pull++) {
        const response = await callEvents(
          'tev:PullMessages',
          {'tev:Timeout': 'PT1S', 'tev:MessageLimit': 100},
          subscription,
        );
        readRelayStates(response).forEach(([token, on]) =>
          states.set(token, on),
        );
        if (
          !response.NotificationMessage ||
          tokens.every(token => states.has(token))
        ) {
          return;
        }
      }
    } finally {
      // One that cannot be ended runs out by itself.
      await callEvents('wsnt:Unsubscribe', null, subscription).catch(ignore);
    }
  };

  const read = async () => {
    const states = new Map();
    if ((await list()).length > 0 && fruitlessReads < MOST_FRUITLESS_READS) {
      lastRead = pullStates(states)
        .then(
          () => (states.size > 0 ? 0 : fruitlessReads + 1),
          orElse(MOST_FRUITLESS_READS),
        )
        .catch(orUnknown);
      fruitlessReads = (await lastRead) ?? fruitlessReads;
    }
    return tokens.map(token => states.get(token) ?? null);
  };

  const set = async (index, on) => {
    const token = (await list())[index];
    if (!token) {
      throw new RecorderError('badInput', 'There is no such alarm output');
    }
    fruitlessReads = 0;
    await callDevice('tds:SetRelayOutputState', {
      'tds:RelayOutputToken': token,
      'tds:LogicalState': on ? 'active' : 'inactive',
    });
  };

  return {
    list,
    read,
    set,
    count: () => tokens?.length,
    /** Lets a subscription end, as a device has few. Its reader hears of any failure. */
    close: () => lastRead?.catch(ignore),
  };
};
