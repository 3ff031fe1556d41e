// The list as the Devices tab draws it: each group's row, then its devices.
import {GENERAL_GROUP_ID} from './listEdits.js';
import {filterByName} from './nameFilter.js';

/**
 * Rows are `{key, group, count, open}` or `{key, device}`. A `query` leaves the
 * matching devices, and opens their groups even if they are in `collapsed`.
 */
export const listRows = (list, {query, collapsed}) => {
  const members = new Map(list.groups.map(group => [group.id, []]));
  for (const device of query
    ? filterByName(list.devices, query)
    : list.devices) {
    members.get(device.groupId).push({key: device.id, device});
  }
  return list.groups.flatMap(group => {
    const rows = members.get(group.id);
    if (query && rows.length === 0) {
      return [];
    }
    const open = Boolean(query) || !collapsed[group.id];
    const header = {key: group.id, group, count: rows.length, open};
    return open ? [header, ...rows] : [header];
  });
};

/** `{groupId, position}` for the row dropped at `index`: under the heading above it. */
export const placeAt = (rows, index) => {
  const heading = rows
    .slice(0, index)
    .map(row => Boolean(row.group))
    .lastIndexOf(true);
  return heading < 0
    ? {groupId: GENERAL_GROUP_ID, position: 0}
    : {groupId: rows[heading].group.id, position: index - heading - 1};
};
