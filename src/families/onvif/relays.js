// Alarm outputs. No call reads a relay's state: it comes from the first events
// of a short subscription, where the device sends them at all.
import {splitUrl} from '../../net/messages.js';
import {RecorderError} from '../../core/RecorderError.js';
import {ignore} from '../../core/waiting.js';
import {asList, textOf} from '../../net/xml.js';
import {
  SERVICE_NAMESPACES,
  ifDeclined,
  toXml,
  topicFilter,
} from './envelope.js';
import {readNotification} from './events.js';

const RELAY_TOPIC = 'Device/Trigger/Relay';
const MAX_PULLS = 6;
const ACTIONS = {
  'tev:CreatePullPointSubscription': `${SERVICE_NAMESPACES.tev}/EventPortType/CreatePullPointSubscriptionRequest`,
  'tev:PullMessages': `${SERVICE_NAMESPACES.tev}/PullPointSubscription/PullMessagesRequest`,
  'wsnt:Unsubscribe':
    'http://docs.oasis-open.org/wsn/bw-2/SubscriptionManager/UnsubscribeRequest',
};

export const readRelayTokens = ({RelayOutputs}) =>
  asList(RelayOutputs)
    .map(relay => relay['@token'])
    .filter(Boolean);

/** `[token, isOn]` pairs, oldest first. */
export const readRelayStates = ({NotificationMessage}) =>
  asList(NotificationMessage)
    .map(readNotification)
    .filter(({topic}) => topic === RELAY_TOPIC)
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

  // These calls keep the device namespace at the DeviceIO address too.
  const callDevice = (operation, content, signal) => {
    const options = {signal, mayBeForbidden: true};
    return soap.call(operation, content, options).catch(error => {
      if (error.code !== 'unsupported' || !soap.has('tmd')) {
        throw error;
      }
      return soap.call(operation, content, {...options, service: 'tmd'});
    });
  };

  const list = async signal => {
    tokens ??= readRelayTokens(
      await callDevice('tds:GetRelayOutputs', null, signal),
    );
    return tokens;
  };

  const callEvents = (operation, content, {headerXml = '', ...options}) =>
    soap.call(operation, content, {
      ...options,
      action: ACTIONS[operation],
      headerXml: toXml({'wsa:Action': ACTIONS[operation]}) + headerXml,
      mayBeForbidden: true,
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
      await callEvents('wsnt:Unsubscribe', null, subscription).catch(ignore);
    }
  };

  const read = async () => {
    const states = new Map();
    if ((await list().catch(ifDeclined(() => []))).length === 0) {
      return [];
    }
    await pullStates(states).catch(ifDeclined(ignore));
    return tokens.map(token => states.get(token) ?? null);
  };

  const set = async (index, on) => {
    const token = (await list())[index];
    if (!token) {
      throw new RecorderError('badInput', 'There is no such alarm output');
    }
    await callDevice('tds:SetRelayOutputState', {
      'tds:RelayOutputToken': token,
      'tds:LogicalState': on ? 'active' : 'inactive',
    });
  };

  return {list, read, set};
};
