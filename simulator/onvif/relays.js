// Alarm outputs, and the pull point that is the only way to read their state.
import {isWanted, lifetime, notification, topicsIn} from './notification.js';
import {durationMs, fields, invalidArgument, SoapFault, tag} from './soap.js';
import {lookUp, relayToken} from './tokens.js';

export const SUBSCRIPTION_PATH = '/onvif/Subscription';

const RELAY_TOPIC = 'Device/Trigger/Relay';
const INPUT_TOPIC = 'Device/Trigger/DigitalInput';
const MAX_PULL_POINTS = 10;
const DEFAULT_LIFETIME_MS = 60_000;

export const relayCalls = recorder => {
  const {quirks} = recorder;
  const relays = recorder.alarms.map((_, index) => ({
    index,
    token: relayToken(index),
  }));
  return {
    'tds:GetRelayOutputs': () =>
      relays.map(({token}) =>
        tag(
          'tds:RelayOutputs',
          fields('tt', {
            Properties: {
              Mode: quirks.monostableMs ? 'Monostable' : 'Bistable',
              DelayTime: `PT${(quirks.monostableMs ?? 0) / 1000}S`,
              IdleState: 'closed',
            },
          }),
          {token},
        ),
      ),

    'tds:SetRelayOutputState': async ({call}) => {
      const {index} = lookUp(
        relays,
        call.value('RelayOutputToken'),
        'RelayToken',
      );
      const on = call.value('LogicalState') === 'active';
      await recorder.setAlarm(index, on);
      if (on && quirks.monostableMs) {
        recorder.after(quirks.monostableMs, () =>
          recorder.setAlarm(index, false),
        );
      }
    },
  };
};

export const pullPointCalls = recorder => {
  const {quirks} = recorder;
  const subscriptions = new Map();
  let nextId = 0;

  const relayEvent = (index, initial) => ({
    topic: RELAY_TOPIC,
    timeMs: recorder.now(),
    initial,
    source: {RelayToken: relayToken(index)},
    data: {LogicalState: recorder.alarms[index] ? 'active' : 'inactive'},
  });

  // Inputs share their tokens with the relays, as on Dahua devices.
  const inputEvent = index => ({
    ...relayEvent(index, true),
    topic: INPUT_TOPIC,
    source: {InputToken: relayToken(index)},
    data: {LogicalState: false},
  });

  const post = (subscription, event) => {
    const isWithheld = quirks.noRelayEvents && event.topic === RELAY_TOPIC;
    if (!isWithheld && isWanted(subscription.topics, event.topic)) {
      subscription.queue.push(event);
      subscription.wake?.();
    }
  };

  const end = subscription => {
    subscription.cancelExpiry();
    subscription.wake?.();
    subscriptions.delete(subscription.id);
  };

  const renew = (subscription, prefix, asked) => {
    subscription.lastsMs = durationMs(asked, subscription.lastsMs);
    subscription.cancelExpiry?.();
    subscription.cancelExpiry = recorder.after(subscription.lastsMs, () =>
      end(subscription),
    );
    return lifetime(prefix, recorder.now(), subscription.lastsMs);
  };

  const subscriptionIn = ({request, header}) => {
    const id = quirks.needsReferenceParameters
      ? header?.value('SubscriptionId')
      : request.query.get('Idx');
    if (!subscriptions.has(id)) {
      throw invalidArgument('ResourceUnknown');
    }
    return subscriptions.get(id);
  };

  const reference = (request, id) =>
    quirks.needsReferenceParameters
      ? [
          fields('wsa', {Address: request.origin + SUBSCRIPTION_PATH}),
          tag(
            'wsa:ReferenceParameters',
            tag('dom0:SubscriptionId', id, {
              'xmlns:dom0': 'urn:simulator:event',
            }),
          ),
        ]
      : fields('wsa', {
          Address: `${request.origin}${SUBSCRIPTION_PATH}?Idx=${id}`,
        });

  recorder.on('alarm', index =>
    subscriptions.forEach(each => post(each, relayEvent(index, false))),
  );

  return {
    'tev:CreatePullPointSubscription': ({call, request}) => {
      if (subscriptions.size >= MAX_PULL_POINTS) {
        throw new SoapFault(
          'Too many pull points',
          'Action',
          'ResourceProblem',
        );
      }
      const subscription = {
        id: String(nextId++),
        topics: topicsIn(call),
        queue: [],
        lastsMs: DEFAULT_LIFETIME_MS,
      };
      subscriptions.set(subscription.id, subscription);
      recorder.alarms.forEach((_, index) => {
        post(subscription, relayEvent(index, true));
        post(subscription, inputEvent(index));
      });
      return [
        tag('tev:SubscriptionReference', reference(request, subscription.id)),
        renew(subscription, 'wsnt', call.value('InitialTerminationTime')),
      ];
    },

    'tev:PullMessages': async asked => {
      const subscription = subscriptionIn(asked);
      const times = renew(subscription, 'tev');
      if (subscription.queue.length === 0) {
        await new Promise(resolve => {
          subscription.wake = resolve;
          recorder.after(durationMs(asked.call.value('Timeout'), 0), resolve);
        });
      }
      const events = subscription.queue.splice(
        0,
        Number(asked.call.value('MessageLimit')),
      );
      return [
        times,
        events.map(event =>
          tag('wsnt:NotificationMessage', notification(event)),
        ),
      ];
    },

    'wsnt:Renew': asked =>
      renew(subscriptionIn(asked), 'wsnt', asked.call.value('TerminationTime')),
    'wsnt:Unsubscribe': asked => end(subscriptionIn(asked)),
  };
};
