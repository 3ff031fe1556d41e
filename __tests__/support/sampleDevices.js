// Devices for tests and benchmarks of the list. None of them is ever dialled.
import {
  createDevice,
  createEmptyList,
  createGroup,
} from '../../src/devices/listEdits.js';

export const SHOP = {
  type: 'hikvision',
  connectionMethod: 'ipPort',
  host: 'shop.example',
  port: 80,
  serialNumber: null,
  userId: 'admin',
};

export const BY_SERIAL = {
  ...SHOP,
  connectionMethod: 'p2p',
  host: 'meet.example',
  port: 443,
  serialNumber: 'AB12345678',
};

export const AWKWARD_PASSWORDS = [
  '',
  'x'.repeat(64),
  '비밀번호',
  '비밀번호'.normalize('NFD'),
  '  spaces  ',
  'a%0Z@b?c#d/e:f{',
  'x%40y',
  '"<&>\'\\',
];

/** 40 Korean characters, different for each `number`. */
export const longName = number =>
  '창고녹화기'.repeat(8).slice(0, 39) + String.fromCharCode(0xac00 + number);

/** `count` devices over 20 groups; `fieldsOf(number)` adds to each. */
export const longList = (count, fieldsOf = () => {}) => {
  const groups = [
    ...createEmptyList().groups,
    ...Array.from({length: 19}, (_, number) => createGroup(`Site ${number}`)),
  ];
  const devices = Array.from({length: count}, (_, number) =>
    createDevice({
      ...SHOP,
      name: longName(number),
      groupId: groups[number % groups.length].id,
      host: `site${number}.example`,
      ...fieldsOf(number),
    }),
  );
  return {groups, devices};
};
