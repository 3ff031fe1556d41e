// Rewrites a message's body with its values masked. Each is built anew from the
// pieces that are understood, so what is malformed or cut short is left out.
import {toText} from '../../net/bytes.js';

const XML_TAG = /<(\/?)([\w:.-]{1,80})(\s[^<>]*?)?(\/?)>([^<]*(?=<))?/g;
const XML_ATTRIBUTE = /\s([\w:.-]{1,80})\s*=\s*(?:"([^"]*)"|'([^']*)')/g;
const JSON_TOKEN = /"((?:[^"\\]|\\[^])*)(?:"(\s*:)?|(\\?)$)|[\w.+-]+|[{}[\],]/g;
const SDP_OF_FORMATS =
  /^([vmbt]=|a=(rtpmap|fmtp|range|framerate|framesize|x-dimensions|x-framerate|ptime|recvonly|sendonly|sendrecv)\b)/;
const KEY_AND_VALUE = /^([\w.:/[\] -]{1,160})=(.*)$/;
const SENTENCE =
  /^(OK|NG|Error|[A-Za-z]{1,16}([ :,]+([A-Za-z]{1,16}|\d{1,4}))+[ :.!]*)$/;
// eslint-disable-next-line no-control-regex
const BINARY = /[\x00-\x08\x0e-\x1f]/;

const namesEventItem = (element, attribute) =>
  element.endsWith('SimpleItem') && attribute === 'Name';

const showXml = (text, mask) =>
  Array.from(
    text.replace(/<!(--|\[CDATA\[)[^]*?(-->|\]\]>|$)/g, '…').matchAll(XML_TAG),
    ([, closes, name, attributes = '', isEmpty, content = '']) => {
      const shown = Array.from(attributes.matchAll(XML_ATTRIBUTE))
        .filter(([, key]) => !key.startsWith('xmlns'))
        .map(
          ([, key, a, b]) =>
            ` ${mask.words(key)}="${mask.value(namesEventItem(name, key) ? 'event' : key, a ?? b)}"`,
        );
      const value = mask.value(
        closes || isEmpty ? '' : name,
        content.replace(/&amp;/g, '&'),
      );
      return `<${closes}${mask.words(name)}${shown.join('')}${isEmpty}>${value}`;
    },
  ).join('');

const showJson = (text, mask) => {
  let key = '';
  return Array.from(text.matchAll(JSON_TOKEN), match => {
    const [token, string, colon] = match;
    if (/^[{}[\],]$/.test(token)) {
      return token;
    }
    if (match.index + token.length === text.length) {
      return '';
    }
    if (colon) {
      key = string;
      return `"${mask.words(key)}":`;
    }
    return string === undefined
      ? mask.value(key, token)
      : `"${mask.value(key, string.replace(/\\(["\\/])/g, '$1'))}"`;
  }).join('');
};

const showSdpLine = (line, mask) => {
  const [, name = '', value] = /^(a=[\w-]{1,40}:|[a-z]=)?([^]*)$/.exec(line);
  if (SDP_OF_FORMATS.test(line)) {
    return mask.unlessSecret(line);
  }
  return (
    mask.words(name) +
    (name === 'a=control:' ? mask.url(value) : mask.hide(value))
  );
};

const showLine = (line, mask) => {
  const [, key, value] = KEY_AND_VALUE.exec(line) ?? [];
  // Base64 ends in "=" too.
  if (key && !/^[a-z\d/]+=+$/i.test(line)) {
    return `${mask.words(key)}=${mask.value(key, value)}`;
  }
  return SENTENCE.test(line) ? mask.words(line) : mask.hide(line);
};

/** The lines to show for the start of a body; none for one that is not text. */
export const showBody = (bytes, isWhole, mask) => {
  const text = toText(bytes)
    .replace(/\0{1,64}$/, '')
    .trim();
  if (BINARY.test(text)) {
    return [];
  }
  if (text.startsWith('<')) {
    return [showXml(text, mask)];
  }
  if (/^[{[]/.test(text)) {
    return [showJson(text, mask)];
  }
  const show = text.startsWith('v=0') ? showSdpLine : showLine;
  return text
    .split(/[\r\n]+/)
    .slice(0, isWhole ? undefined : -1)
    .filter(Boolean)
    .map(line => show(line.trim(), mask));
};
