// SUNAPI's plain-text replies. Its errors come under HTTP 200.
import {keyValueLines, textReply} from '../core/keyValues.js';

const errorReply = (code, text) =>
  textReply(['NG', `Error Code: ${code}`, 'Error Details:', text]);

export const OK = textReply(['OK']);
export const NO_SUBMENU = errorReply(600, 'Submenu Not Found');
export const INVALID_VALUE = errorReply(604, 'Invalid Input Value(s)');
export const NOT_IMPLEMENTED = errorReply(608, 'Feature(s) Not Implemented');
export const NOT_AUTHORISED = errorReply(609, 'Not Authorized');
export const NO_CONFIGURATION = errorReply(612, 'Configuration Not Found');

export const valuesReply = values =>
  textReply(keyValueLines(values, (key, index) => `${key}.${index}`));

export const flag = isOn => (isOn ? 'True' : 'False');

export const isCamera = ({quirks}) => quirks.form === 'camera';

/** SUNAPI counts channels from 0. */
export const channelAt = (recorder, index) =>
  recorder.channel(Number(index) + 1);
