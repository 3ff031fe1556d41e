// How the browser and the desktop host talk: JSON, with failures kept whole.
import {fromFailure, toFailure} from '../../core/RecorderError.js';

export const ENGINE_PATH = '/engine';

export const rpcOptions = {
  timeout: -1,
  serialize: message =>
    JSON.stringify(message.e ? {...message, e: toFailure(message.e)} : message),
  deserialize: text => {
    const message = JSON.parse(text);
    return message.e ? {...message, e: fromFailure(message.e)} : message;
  },
};
