// The list's and the address book's rules, as one function that Hermes can run.
import {parseServer} from '../../src/addressBook/accountRules.js';
import {entriesOf} from '../../src/addressBook/entries.js';
import {planMerge} from '../../src/addressBook/merge.js';
import {GENERAL_GROUP_ID} from '../../src/devices/listEdits.js';
import {filterByName} from '../../src/devices/nameFilter.js';
import {readQrPayload, writeQrPayload} from '../../src/devices/qrPayload.js';

export const run = ({entries, query, server}) => {
  const groups = [{id: GENERAL_GROUP_ID, name: 'General'}];
  const {list, skipped} = planMerge({groups, devices: []}, {entries});
  return {
    entries: entriesOf(list),
    skipped,
    found: filterByName(list.devices, query).map(({name}) => name),
    scanned: list.devices.map(writeQrPayload).map(readQrPayload),
    server: parseServer(server),
  };
};
