// What a merge makes of one device, field by field. A change on one side stays;
// where both sides changed the same thing, the user picks a side.
import {groupKey} from '../devices/names.js';
import {
  CONNECTION_FIELDS,
  ENTRY_FIELDS,
  LATE_FIELDS,
} from '../devices/rules.js';

const valueOf = (entry, field) =>
  entry[field] ?? (field === 'channelCount' ? 1 : null);

export const differingFields = (one, other) =>
  ENTRY_FIELDS.filter(
    field =>
      one[field] !== other[field] &&
      valueOf(one, field) !== valueOf(other, field) &&
      !(
        field === 'groupName' && groupKey(one[field]) === groupKey(other[field])
      ),
  );

/** @returns {import('./merge.js').Difference[]} */
export const differences = (
  phone,
  book,
  fields = differingFields(phone, book),
) => fields.map(field => ({field, phone: phone[field], book: book[field]}));

const withFields = (entry, source, fields) =>
  fields.length === 0
    ? entry
    : {
        ...entry,
        ...Object.fromEntries(fields.map(field => [field, source[field]])),
      };

const isConnectionField = field => CONNECTION_FIELDS.includes(field);
const isBySerial = entry => entry.connectionMethod === 'p2p';
const wayOf = entry => `${entry.type} ${entry.connectionMethod} ${!entry.host}`;

const lacksRendezvous = (book, phone) =>
  [book, phone].every(isBySerial) && !book.host && Boolean(phone.host);

/** A blank is no removal where its writer may never have known the value. */
const withUnsaidFields = ({was, phone, book}) => {
  const known = was ?? phone;
  const keepsRendezvous = !was && lacksRendezvous(book, phone);
  const isSamePlace = wayOf(book) === wayOf(known) && book.host === known.host;
  const fields = [
    ...(was ? [] : ['serialNumber']),
    ...(keepsRendezvous ? ['host', 'port'] : []),
    ...(keepsRendezvous || isSamePlace ? LATE_FIELDS : []),
  ];
  return withFields(
    book,
    known,
    fields.filter(field => known[field] && !book[field]),
  );
};

/** Sorts the fields in which phone and book differ by who changed them. */
const whoChanged = (was, phone, book) => {
  const fields = differingFields(phone, book);
  if (!was || fields.length === 0) {
    return {here: [], there: [], both: fields};
  }
  const [here, there] = [phone, book].map(now => differingFields(was, now));
  // Half of one way to connect and half of another would lead nowhere.
  const isOneChoice =
    wayOf(phone) !== wayOf(book) &&
    ([here, there].every(changed => changed.some(isConnectionField)) ||
      (Boolean(was.host) && lacksRendezvous(book, phone)));
  const isBoth = field =>
    (here.includes(field) && there.includes(field)) ||
    (isOneChoice && isConnectionField(field));
  const onlyIn = changed =>
    fields.filter(field => changed.includes(field) && !isBoth(field));
  return {
    here: onlyIn(here),
    there: onlyIn(there),
    both: fields.filter(isBoth),
  };
};

const mergeFields = (versions, ask) => {
  const {was, phone} = versions;
  const book = withUnsaidFields(versions);
  const {here, there, both} = whoChanged(was, phone, book);
  const ifYielded = (kind, fields) =>
    fields.length > 0 && ask(kind, differences(phone, book, fields)) === 'book'
      ? fields
      : [];
  return withFields(phone, book, [
    ...there,
    ...ifYielded('editedHere', here),
    ...ifYielded(was ? 'editedOnBoth' : 'addedOnBoth', both),
  ]);
};

/**
 * Gives the device's entry after the merge, or null if it has none.
 * `ask(kind, differences)` notes a change, and gives the side that has its way.
 * @param {import('./versions.js').Versions} versions
 */
export const mergeEntry = (versions, ask) => {
  const {was, phone, book} = versions;
  if (phone && book) {
    return mergeFields(versions, ask);
  }
  if (!was) {
    return phone ?? book;
  }
  const [plain, contested] = phone
    ? ['deletedThere', 'editedButDeleted']
    : ['deletedHere', 'deletedButEdited'];
  const isEdited =
    differingFields(was, phone ?? withUnsaidFields(versions)).length > 0;
  return versions[ask(isEdited ? contested : plain, [])] ?? null;
};
