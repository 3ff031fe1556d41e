// The clock call, which needs no login, for families whose devices also speak ONVIF.
import {createHttpClient} from '../../net/http/httpClient.js';
import {readClocks} from './clock.js';
import {formatEnvelope, readEnvelope, toXml} from './envelope.js';
import {CLOCK_CALL, DEVICE_PATH} from './soapClient.js';

export const OPEN_CLOCK_REQUEST = {
  method: 'POST',
  path: DEVICE_PATH,
  headers: {'Content-Type': 'application/soap+xml; charset=utf-8'},
  body: formatEnvelope('', toXml({[CLOCK_CALL]: ''})),
};

/** The zone that the device states there, if it does. */
export const askOnvifZone = async (context, signal) => {
  const http = createHttpClient(context);
  const {text} = await http
    .request({...OPEN_CLOCK_REQUEST, anonymous: true, signal})
    .finally(http.close);
  const response = readEnvelope(text)?.response;
  return response?.SystemDateAndTime?.LocalDateTime
    ? readClocks(response, context.timers.now())?.stated.zone
    : undefined;
};
