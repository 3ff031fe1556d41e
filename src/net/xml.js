// XML replies as plain objects: local names only, attributes as `@name`, and
// every value as trimmed text, since `007` is a token and not a number.
import {XMLParser} from 'fast-xml-parser';
import {RecorderError} from '../core/RecorderError.js';

const ENTITIES = {amp: '&', lt: '<', gt: '>', quot: '"', apos: "'"};
const ENTITY = /&(?:(amp|lt|gt|quot|apos)|#(\d{1,7}|x[\da-fA-F]{1,6}));/g;

const decodeEntities = (name, value) =>
  value.replace(ENTITY, (_, entity, digits) =>
    entity ? ENTITIES[entity] : String.fromCodePoint(Number(`0${digits}`)),
  );

export const escapeXml = value =>
  String(value).replace(/[&<>"'\r\n]/g, character => {
    const name = Object.keys(ENTITIES).find(key => ENTITIES[key] === character);
    return name ? `&${name};` : `&#${character.charCodeAt(0)};`;
  });

const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  // The library's own decoding would expand entities that a reply declares.
  processEntities: false,
  tagValueProcessor: decodeEntities,
  attributeValueProcessor: decodeEntities,
});

const notXml = () =>
  new RecorderError('badReply', 'The reply is not a whole XML document');

/** Lenient, as recorders leave `&` unescaped, but a cut document is refused. */
export const parseXml = text => {
  const [opening, root] = /<([A-Za-z_][^\s/<>]*)[^<>]*/.exec(text) ?? [];
  if (!root || !(opening.endsWith('/') || text.includes(`</${root}`))) {
    throw notXml();
  }
  try {
    return parser.parse(text);
  } catch {
    throw notXml();
  }
};

/** An element that can repeat: absent, single or many, always as a list. */
export const asList = node => (node === undefined ? [] : [node].flat());

/** An element's text whether or not it has attributes; undefined if it is absent. */
export const textOf = node => {
  const [first] = asList(node);
  return typeof first === 'object' ? (first['#text'] ?? '') : first;
};
