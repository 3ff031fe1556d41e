// The address of one of Dahua's CGI calls.
import {formatQuery} from '../shared/keyValues.js';

export const cgiPath = (name, query) =>
  `/cgi-bin/${name}.cgi?${formatQuery(query)}`;
