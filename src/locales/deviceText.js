// Groups and devices in words.
import {formatAddress} from '../devices/address';
import {GENERAL_GROUP_ID} from '../devices/listEdits';
import {FAMILIES} from '../families';

const NAMES_SHOWN = 20;

export const groupLabel = (t, group) =>
  group.id === GENERAL_GROUP_ID ? t('devices.general') : group.name;

/** The first brand that the type covers. */
export const typeLabel = type => FAMILIES[type].label.split(',')[0];

/** "Hikvision DS-7608NI", of a recorder that was found nearby. */
export const productLabel = ({type, model}) =>
  model?.includes(typeLabel(type))
    ? model
    : [typeLabel(type), model].filter(Boolean).join(' ');

/** "IP 10.0.0.5:80" or "Serial AB12345678". */
export const addressLabel = (t, device) =>
  t(`devices.addressBy.${device.connectionMethod}`, {
    address: formatAddress(device),
  });

/** As many names as leave room for the buttons that follow them. */
export const someOf = names =>
  names.slice(0, NAMES_SHOWN).join(', ') +
  (names.length > NAMES_SHOWN ? ', …' : '');
