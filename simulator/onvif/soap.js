// SOAP 1.2 as an ONVIF device reads and writes it. The reader resolves
// namespaces, so that a request in the wrong one fails as it would on a device.
const ONVIF = 'http://www.onvif.org';

export const NAMESPACES = {
  s: 'http://www.w3.org/2003/05/soap-envelope',
  wsa: 'http://www.w3.org/2005/08/addressing',
  wsnt: 'http://docs.oasis-open.org/wsn/b-2',
  tt: `${ONVIF}/ver10/schema`,
  ter: `${ONVIF}/ver10/error`,
  tns1: `${ONVIF}/ver10/topics`,
  tds: `${ONVIF}/ver10/device/wsdl`,
  tmd: `${ONVIF}/ver10/deviceIO/wsdl`,
  trt: `${ONVIF}/ver10/media/wsdl`,
  tr2: `${ONVIF}/ver20/media/wsdl`,
  tptz: `${ONVIF}/ver20/ptz/wsdl`,
  tev: `${ONVIF}/ver10/events/wsdl`,
  trc: `${ONVIF}/ver10/recording/wsdl`,
  tse: `${ONVIF}/ver10/search/wsdl`,
  trp: `${ONVIF}/ver10/replay/wsdl`,
};

const ENTITIES = {amp: '&', lt: '<', gt: '>', quot: '"', apos: "'"};
const TOKENS =
  /<\?.*?\?>|<(\/?)(?:([\w.-]+):)?([\w.-]+)([^>]*?)(\/?)>|([^<]+)/gs;
const ATTRIBUTES = /([\w:.-]+)\s*=\s*(["'])(.*?)\2/gs;

export const escapeText = text =>
  String(text).replace(
    /[&<>"]/g,
    mark => `&${Object.keys(ENTITIES).find(name => ENTITIES[name] === mark)};`,
  );

const unescapeText = text =>
  text.replace(/&(?:#(x?[\da-f]+)|(\w+));/gi, (whole, code, name) =>
    code ? String.fromCodePoint(Number(`0${code}`)) : (ENTITIES[name] ?? whole),
  );

export class SoapFault extends Error {
  /** `subcodes` run from the general to the cause. */
  constructor(reason, ...subcodes) {
    super(reason);
    this.subcodes = subcodes;
  }
}

export const invalidArgument = cause =>
  new SoapFault('Invalid argument value', 'InvalidArgVal', cause);
export const notSupported = () =>
  new SoapFault('Optional action not implemented', 'ActionNotSupported');

class XmlElement {
  children = [];
  text = '';

  constructor(parent, prefix, name, attributeText = '') {
    this.parent = parent;
    this.name = name;
    this.attributes = Object.fromEntries(
      Array.from(attributeText.matchAll(ATTRIBUTES), ([, key, , value]) => [
        key,
        unescapeText(value),
      ]),
    );
    this.namespace = this.resolve(prefix);
  }

  resolve(prefix) {
    return (
      this.attributes[prefix ? `xmlns:${prefix}` : 'xmlns'] ??
      this.parent?.resolve(prefix)
    );
  }

  /** Descendants with this local name. */
  all(name) {
    return this.children.flatMap(child =>
      child.name === name ? [child] : child.all(name),
    );
  }

  find(name) {
    return this.all(name)[0];
  }

  value(name) {
    return this.find(name)?.text.trim();
  }
}

/** Gives `{header, call}`: the Header element, and the one inside Body. */
export const readEnvelope = text => {
  const root = new XmlElement();
  let open = root;
  for (const [
    ,
    closing,
    prefix,
    name,
    attributes,
    empty,
    content,
  ] of text.matchAll(TOKENS)) {
    if (content) {
      open.text += unescapeText(content);
    } else if (closing) {
      open = open.parent ?? root;
    } else if (name) {
      const element = new XmlElement(open, prefix, name, attributes);
      open.children.push(element);
      open = empty ? open : element;
    }
  }
  const body = root.find('Body');
  if (open !== root || body?.namespace !== NAMESPACES.s || !body.children[0]) {
    throw new SoapFault('Not a SOAP 1.2 request', 'WellFormed');
  }
  return {header: root.find('Header'), call: body.children[0]};
};

/** `content` is markup: a string, or a list in which false and null are skipped. */
export const tag = (name, content = '', attributes = {}) => {
  const pairs = Object.entries(attributes).map(
    ([key, value]) => ` ${key}="${escapeText(value)}"`,
  );
  const inside = Array.isArray(content)
    ? content.flat().filter(Boolean).join('')
    : content;
  return `<${name}${pairs.join('')}>${inside}</${name}>`;
};

/** `fields('tt', {Width: 1})` is `<tt:Width>1</tt:Width>`; objects nest. */
export const fields = (prefix, values) =>
  Object.entries(values)
    .map(([name, value]) =>
      tag(
        `${prefix}:${name}`,
        typeof value === 'object' ? fields(prefix, value) : escapeText(value),
      ),
    )
    .join('');

const DECLARATIONS = Object.fromEntries(
  Object.entries(NAMESPACES).map(([prefix, uri]) => [`xmlns:${prefix}`, uri]),
);

export const soapReply = (content, status = 200) => ({
  status,
  type: 'application/soap+xml; charset=utf-8',
  body: `<?xml version="1.0" encoding="UTF-8"?>${tag('s:Envelope', tag('s:Body', content), DECLARATIONS)}`,
});

export const faultReply = ({message, subcodes}) => {
  const isOurs = subcodes[0].startsWith('Action');
  const causes = subcodes.reduceRight(
    (inner, code) => tag('s:Subcode', tag('s:Value', `ter:${code}`) + inner),
    '',
  );
  return soapReply(
    tag('s:Fault', [
      tag(
        's:Code',
        tag('s:Value', isOurs ? 's:Receiver' : 's:Sender') + causes,
      ),
      tag('s:Reason', tag('s:Text', message, {'xml:lang': 'en'})),
    ]),
    isOurs ? 500 : 400,
  );
};

/** An xs:duration of minutes and seconds, such as `PT1M30S`. */
export const durationMs = (text, fallbackMs) => {
  const [found, hours = 0, minutes = 0, seconds = 0] =
    /^PT(?:(\d+)H)?(?:(\d+)M)?(?:([\d.]+)S)?$/.exec(text) ?? [];
  return found
    ? (hours * 3600 + minutes * 60 + Number(seconds)) * 1000
    : fallbackMs;
};
