// SUNAPI's calls. A call is named `file/menu`, as in `system/deviceinfo`.
import {formatQuery, readKeyValues} from '../shared/keyValues.js';

export const sunapiPath = (call, action, query) => {
  const [file, msubmenu] = call.split('/');
  return `/stw-cgi/${file}.cgi?${formatQuery({msubmenu, action, ...query})}`;
};

export const createSunapi = web => {
  const act = action => async (call, query, options) =>
    readKeyValues(await web.text(sunapiPath(call, action, query), options));
  return {view: act('view'), control: act('control'), check: act('check')};
};
