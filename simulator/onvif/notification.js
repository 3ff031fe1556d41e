// An event as both the pull point and the recording search report it.
import {fields, invalidArgument, NAMESPACES, tag} from './soap.js';

const DIALECT = 'http://www.onvif.org/ver10/tev/topicExpression/ConcreteSet';

export const utcTime = ms => new Date(ms).toISOString().replace('.000', '');

const items = (name, values) =>
  tag(
    name,
    Object.entries(values).map(([Name, Value]) =>
      tag('tt:SimpleItem', '', {Name, Value}),
    ),
  );

export const notification = ({topic, timeMs, initial, source, data}) =>
  tag('wsnt:Topic', `tns1:${topic}`, {Dialect: DIALECT}) +
  tag(
    'wsnt:Message',
    tag('tt:Message', items('tt:Source', source) + items('tt:Data', data), {
      UtcTime: utcTime(timeMs),
      PropertyOperation: initial ? 'Initialized' : 'Changed',
    }),
  );

export const lifetime = (prefix, nowMs, lastsMs) =>
  fields(prefix, {
    CurrentTime: utcTime(nowMs),
    TerminationTime: utcTime(nowMs + lastsMs),
  });

/** The topics that a request's filter names, or undefined if it has none. */
export const topicsIn = call => {
  const expression = call.find('TopicExpression');
  return expression?.text.split('|').map(part => {
    const [prefix, topic] = part.trim().split(':');
    if (expression.resolve(prefix) !== NAMESPACES.tns1 || !topic) {
      throw invalidArgument('InvalidFilterFault');
    }
    return topic;
  });
};

/** A topic that ends in `//.` takes in all those below it. */
export const isWanted = (topics, topic) =>
  !topics ||
  topics.some(each =>
    each.endsWith('//.') ? topic.startsWith(each.slice(0, -3)) : each === topic,
  );
