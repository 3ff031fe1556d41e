// A browser has no installed build; this is the version that the page was built from.
import {version} from '../../package.json';

export const appVersion = () => version;
