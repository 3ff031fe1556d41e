// The list as the Devices tab draws it: each group's row, then its devices.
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

/** Its place among its own group in `rows`: a drop outside it goes to that end. */
export const positionInGroup = (rows, device) =>
  rows
    .filter(row => row.device?.groupId === device.groupId)
    .findIndex(row => row.key === device.id);
