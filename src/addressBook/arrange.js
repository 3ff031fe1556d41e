// Where a merge puts its devices: the groups, the order in each, and free names.
import {createGroup, GENERAL_GROUP_ID} from '../devices/listEdits.js';
import {createNamer, groupKey, nameKey, withSuffix} from '../devices/names.js';

/** Whether `given` is what a clash makes of `wanted`, as "Shop (2)" of "Shop". */
export const isNumbered = (given, wanted) => {
  const [suffix] = / \(\d+\)$/.exec(given) ?? [];
  return Boolean(suffix) && withSuffix(wanted, suffix) === given;
};

/** `lead`, with the rest of `other` each ahead of what it comes before there. */
const weave = (lead, other) => {
  const ahead = new Map(lead.map(item => [item, []]));
  let waiting = [];
  other.forEach(item => {
    if (ahead.has(item)) {
      ahead.set(item, waiting);
      waiting = [];
    } else {
      waiting.push(item);
    }
  });
  return lead.flatMap(item => ahead.get(item).concat(item)).concat(waiting);
};

const isSameOrder = (one, other) => {
  const [inOne, inOther] = [new Set(one), new Set(other)];
  const shared = other.filter(item => inOne.has(item));
  return one
    .filter(item => inOther.has(item))
    .every((item, at) => item === shared[at]);
};

const orderOf = ({was, phone, book}, ask) => {
  const takesBookOrder =
    !isSameOrder(was, book) &&
    !isSameOrder(phone, book) &&
    ask(isSameOrder(was, phone) ? 'reordered' : 'reorderedOnBoth') === 'book';
  return takesBookOrder ? weave(book, phone) : weave(phone, book);
};

/**
 * The names of one group's devices. One that already has the wanted name keeps
 * it, free names go next, and only then are numbers given out.
 */
const freeNames = (wanted, held) => {
  const names = wanted.map(() => null);
  const taken = new Set();
  const offer = nameAt =>
    names.forEach((given, at) => {
      const name = !given && nameAt(at);
      if (name && !taken.has(nameKey(name))) {
        names[at] = name;
        taken.add(nameKey(name));
      }
    });
  offer(at => held[at] === wanted[at] && held[at]);
  offer(at => wanted[at]);
  offer(at => held[at] && isNumbered(held[at], wanted[at]) && held[at]);
  const numbered = createNamer(names.includes(null) ? [...taken] : []);
  return names.map((name, at) => name ?? numbered(wanted[at]));
};

/** Each side's first spelling of a group's name, by its key. */
const spellings = names => {
  const byKey = new Map();
  names.forEach(
    name => byKey.has(groupKey(name)) || byKey.set(groupKey(name), name),
  );
  return byKey;
};

/** For each group, the devices that end up in it, as each side had them there. */
const membersByGroup = (lined, merged) => {
  const members = new Map();
  for (const side of ['was', 'phone', 'book']) {
    lined[side].forEach(versions => {
      const key =
        merged.get(versions) && groupKey(merged.get(versions).groupName);
      if (versions[side] && key === groupKey(versions[side].groupName)) {
        if (!members.has(key)) {
          members.set(key, {was: [], phone: [], book: []});
        }
        members.get(key)[side].push(versions);
      }
    });
  }
  return members;
};

/**
 * Gives `[{group, places: [{versions, name}]}]` in display order. `lined` is from
 * `lineUp`, and `merged` maps its Versions to entries. `groupNames` is `{was,
 * book}`. `ask(kind, group)` notes a change, and gives the side that has its way.
 */
export const arrange = ({list, lined, merged, groupNames, ask}) => {
  const onPhone = new Map(list.groups.map(one => [groupKey(one.name), one]));
  const was = spellings(groupNames.was);
  const inBook = spellings(groupNames.book);
  const members = membersByGroup(lined, merged);

  const groupFor = key => {
    const [group, name] = [onPhone.get(key), inBook.get(key)];
    if (!group) {
      return createGroup(name);
    }
    const isRespelt =
      name && name !== group.name && was.get(key) === group.name;
    return isRespelt && group.id !== GENERAL_GROUP_ID
      ? {...group, name}
      : group;
  };

  const stays = (key, group) => {
    const isOnBoth = onPhone.has(key) && inBook.has(key);
    if (
      members.has(key) ||
      isOnBoth ||
      !was.has(key) ||
      group.id === GENERAL_GROUP_ID
    ) {
      return true;
    }
    return onPhone.has(key)
      ? ask('deletedThere', group) === 'phone'
      : ask('deletedHere', group) === 'book';
  };

  const placesIn = (key, group) => {
    const ordered = orderOf(members.get(key), kind => ask(kind, group));
    const names = freeNames(
      ordered.map(versions => merged.get(versions).name),
      ordered.map(
        ({phone}) => phone?.device.groupId === group.id && phone.name,
      ),
    );
    return ordered.map((versions, at) => ({versions, name: names[at]}));
  };

  // General is first on every phone, wherever a book may have it.
  const [general, ...others] = onPhone.keys();
  const booked = [...inBook.keys()].filter(key => key !== general);
  return [general, ...weave(others, booked)].flatMap(key => {
    const group = groupFor(key);
    return stays(key, group)
      ? {group, places: members.has(key) ? placesIn(key, group) : []}
      : [];
  });
};
