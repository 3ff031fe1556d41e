import addressBook from './addressBook.json';
import common from './common.json';
import devices from './devices.json';
import failures from './failures.json';
import info from './info.json';
import p2p from './p2p.json';
import save from './save.json';
import search from './search.json';
import video from './video.json';

export const en = {
  addressBook,
  common,
  devices,
  failures,
  info,
  p2p,
  save,
  search,
  video,
};
