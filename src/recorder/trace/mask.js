// Decides which values a report may show. A value is hidden unless it is known
// to be harmless, so that a field which we have never met cannot leak. Each
// hidden one gets a number, such as <7>, by which it can be followed from a reply to a request.

const PASSWORD_NAME = /pass|pwd?$|loginpas/i;
const SECRET_NAME =
  /token|nonce|digest|cookie|session|secret|auth|opaque|salt|key$|pin$|^response$|(verif|safe|secur|regist|check)\w*code|serial|^sn$|uid|deviceid/i;
const PRIVATE_NAME =
  /name$|user|mac|host|addr|gateway|domain|dns|mail|phone|ssid|itude|realm|contact|plate/i;
const TECHNICAL_NAME =
  /(model|types?|version|ver|build\w*|manufacturer|vendor|class|code|codec|encoding|compression|format|profile|resolution|status|string|state|result|ret|error|errormsg|reason|details?|text|mode|action|cmd|op|command|msubmenu|event|events|flags?|stream|zone|tz|time|timeout|date|topic\w*|protocol|transport|namespace|xmlns|opt|qop|algorithm|stale|server|connection|public|allow|accept|upgrade|require|range|scale|frames|control|immediate|rtp-info|message|asked|got|cause|kind|trackid|typeinfo|hardware|strg|descriptor|weekday|app|keep-alive)$/i;

const SWITCH = /^(true|false|null|on|off|yes|no|)$/i;
const NUMBER = /^-?\d{1,13}(\.\d{1,6})?$/;
const DATE_AND_TIME =
  /^\d{4}[-_/]?\d\d?[-_/]?\d\d?([T _-]\d\d?[:_]?\d\d?[:_]?\d\d?(\.\d+)?(Z|[+-]\d\d:?\d\d)?)?$|^20\d{12}$/i;

const URL_IN_TEXT = /\b[a-z]{3,5}:\/\/[^\s"<>,]*/gi;
const URL_PARTS =
  /^(?:([a-z]+:\/\/)(?:[^?]*@)?([^/?]*?)(:\d+)?(?=[/?]|$))?([^]*)$/i;
const STANDARDS_BODY =
  /^(www|schemas|docs)\.(onvif|w3|xmlsoap|oasis-open)\.org$/;
const ADDRESS =
  /\b\d{1,3}(\.\d{1,3}){3}\b|\b([\da-f]{2}[:-]){5}[\da-f]{2}\b|([\da-f]{0,4}:){3,7}[\da-f]{1,4}\b|\b[\da-f]{1,4}::[\da-f]{0,4}|[\w.+-]{1,64}@[\w.-]+|\b([a-z\d-]{1,63}\.){1,8}(com|net|org|info|local|lan|tv|io|cn|kr|jp)\b/gi;
// Hashes, tokens and serial numbers: long, with digits among the letters.
const RANDOM_WORD = /\b(?=[a-z]*\d+[a-z])[a-z\d]{12,}\b/gi;
const PATH_WORD =
  /^([A-Z]{0,6}[a-z]{0,16}([A-Z]{1,4}[a-z]{2,16}){0,5}[A-Z]{0,4}\d{0,4}|[hH]26[45][A-Za-z]{0,8})$/;

// Shorter ones turn up everywhere by chance, and hiding those would spell them out.
const SHORTEST_SECRET = 4;
const SHORTEST_LEARNT = 8;
const LONGEST_VALUE = 600;

const percentDecode = text =>
  text.replace(/%([2-7][\da-f])/gi, (_, hex) =>
    String.fromCharCode(parseInt(hex, 16)),
  );

/**
 * A value that holds one of `secrets` is hidden whole, and one of `identifiers`
 * is cut out of it. With `hidesPaths`, a stream's path holds the password.
 */
export const createMask = ({secrets, identifiers, hidesPaths}) => {
  const aliases = new Map();
  const lowered = texts =>
    texts
      .filter(text => text?.length >= SHORTEST_SECRET)
      .map(text => text.toLowerCase());
  const known = new Set(lowered(secrets));
  const named = lowered(identifiers).sort((a, b) => b.length - a.length);

  const hide = value => {
    aliases.set(value, aliases.get(value) ?? `<${aliases.size + 1}>`);
    return aliases.get(value);
  };

  /** The last check on whatever is shown. */
  const unlessSecret = (text, show = same => same) => {
    const lower = text.toLowerCase();
    const spellings = [lower, percentDecode(text).toLowerCase()];
    const at = named.find(identifier => lower.includes(identifier));
    if (
      text.length > LONGEST_VALUE ||
      [...known].some(secret =>
        spellings.some(spelling => spelling.includes(secret)),
      )
    ) {
      return hide(text);
    }
    if (!at) {
      return show(text);
    }
    const start = lower.indexOf(at);
    return (
      unlessSecret(text.slice(0, start), show) +
      hide(at) +
      unlessSecret(text.slice(start + at.length), show)
    );
  };

  const withoutAddresses = text =>
    text
      .replace(ADDRESS, hide)
      .replace(RANDOM_WORD, word =>
        DATE_AND_TIME.test(word) ? word : hide(word),
      );

  /** The name of a field, or words that are not a URL. */
  const words = text => unlessSecret(text, withoutAddresses);

  const pathPart = text =>
    unlessSecret(percentDecode(text), plain =>
      plain
        .replace(ADDRESS, hide)
        .replace(/<\d+>|[^\s/._:,@*{}[\]()-]+/g, word =>
          /^<\d+>$/.test(word) ||
          PATH_WORD.test(word) ||
          DATE_AND_TIME.test(word)
            ? word
            : hide(word),
        ),
    );

  const parameter = part => {
    const [, name, typed] = /^([^=]*)=([^]*)$/.exec(part) ?? [];
    if (name === undefined) {
      return pathPart(part);
    }
    // In a request, it names a setting or a file, and not a camera.
    return `${pathPart(name)}=${name === 'name' ? pathPart(typed) : value(name, percentDecode(typed))}`;
  };

  const url = text => {
    const [, scheme = '', host, port = '', path] = URL_PARTS.exec(text);
    if (STANDARDS_BODY.test(host)) {
      return unlessSecret(text);
    }
    const shown = hidesPaths
      ? `/${hide(path)}`
      : path.replace(/[^?&;]+/g, parameter);
    return unlessSecret(
      `${scheme}${host ? hide(host.toLowerCase()) : ''}${port}${shown}`,
    );
  };

  const prose = text => {
    const urls = text.match(URL_IN_TEXT) ?? [];
    return text
      .split(URL_IN_TEXT)
      .map((part, index) => words(part) + (urls[index] ? url(urls[index]) : ''))
      .join('');
  };

  /** `path` is a field's name, such as `tt:Model` or `table.Encode[0].Video.FPS`. */
  const value = (path, given) => {
    const name = path
      .replace(/\[\d*\]/g, '')
      .split(/[.:/]/)
      .pop()
      .trim();
    const text = String(given).trim();
    // With a number, it could be seen to equal the user ID.
    if (PASSWORD_NAME.test(name)) {
      return '<hidden>';
    }
    if (SWITCH.test(text)) {
      return text;
    }
    if (SECRET_NAME.test(name)) {
      // A device may quote it in a later message.
      if (text.length >= SHORTEST_LEARNT) {
        known.add(text.toLowerCase());
      }
      return hide(text);
    }
    if (/^[a-z]{3,5}:\/\//i.test(text) || /(path|ur[il])$/i.test(name)) {
      return url(text);
    }
    if (PRIVATE_NAME.test(name)) {
      return hide(text);
    }
    if (NUMBER.test(text) || DATE_AND_TIME.test(text)) {
      return unlessSecret(text);
    }
    return TECHNICAL_NAME.test(name) ? prose(text) : hide(text);
  };

  return {value, url, words, hide, unlessSecret};
};
