// A notification's topic and items, as searches and subscriptions both carry them.
import {asList, textOf} from '../../net/xml.js';

/** `topic` is without prefixes, as in `Device/Trigger/Relay`. */
export const readNotification = ({Topic, Message} = {}) => {
  const {Source, Data} = Message?.Message ?? Message ?? {};
  return {
    topic: (textOf(Topic) ?? '').replace(/(^|\/)[^/:]*:/g, '$1'),
    source: itemsOf(Source),
    data: itemsOf(Data),
  };
};

const itemsOf = group =>
  Object.fromEntries(
    asList(group?.SimpleItem).map(item => [item['@Name'], item['@Value']]),
  );
