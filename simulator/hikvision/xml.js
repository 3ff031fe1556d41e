// ISAPI's XML replies and errors.
import {escapeText, tag} from '../onvif/soap.js';

const NAMESPACE = 'http://www.hikvision.com/ver20/XMLSchema';

/** Objects nest, a list repeats its element, and undefined is left out. */
const elements = values =>
  Object.entries(values).flatMap(([name, each]) =>
    [each ?? []]
      .flat()
      .map(value =>
        tag(
          name,
          typeof value === 'object' ? elements(value) : escapeText(value),
        ),
      ),
  );

export const xmlReply = (root, values, {status, attributes} = {}) => ({
  status,
  type: 'application/xml; charset="UTF-8"',
  body: `<?xml version="1.0" encoding="UTF-8" ?>\n${tag(
    root,
    elements(values),
    {version: '2.0', xmlns: NAMESPACE, ...attributes},
  )}\n`,
});

const statusReply = (status, statusCode, statusString, subStatusCode) =>
  xmlReply(
    'ResponseStatus',
    {statusCode, statusString, subStatusCode},
    {status},
  );

export const OK = statusReply(200, 1, 'OK', 'ok');
export const BUSY = statusReply(503, 2, 'Device Busy', 'deviceBusy');
export const DEVICE_ERROR = statusReply(500, 3, 'Device Error', 'deviceError');
export const NOT_SUPPORTED = statusReply(
  403,
  4,
  'Invalid Operation',
  'notSupport',
);
export const LOW_PRIVILEGE = statusReply(
  403,
  4,
  'Invalid Operation',
  'lowPrivilege',
);
export const BAD_CONTENT = statusReply(
  400,
  6,
  'Invalid XML Content',
  'badXmlContent',
);

/** The text of a request's first element of this name. A bare `&` makes it unreadable. */
export const readField = (body, name) =>
  new RegExp(`<${name}>((?:[^<&]|&\\w+;)*)</${name}>`)
    .exec(body)?.[1]
    .replaceAll('&amp;', '&')
    .trim();
