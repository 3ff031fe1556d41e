// A merge's changes in words.
import {GENERAL_NAMES} from '../../devices/names';
import {groupLabel, typeLabel} from '../../locales/deviceText';

const VALUE_TEXTS = {
  groupName: (t, name) =>
    GENERAL_NAMES.includes(name) ? t('devices.general') : name,
  type: (t, type) => typeLabel(type),
  connectionMethod: (t, method) => t(`devices.form.${method}`),
  streamType: (t, streamType) => t(`devices.streamTypes.${streamType}`),
  tls: () => 'TLS',
};

const inWords = (t, {field, phone, book}) => {
  const textOf = value =>
    value ? (VALUE_TEXTS[field]?.(t, value) ?? String(value)) : '–';
  const label = field === 'groupName' ? 'group' : field;
  return {
    field: t(`devices.form.${label}`),
    phone: textOf(phone),
    book: textOf(book),
  };
};

export const subjectOf = (t, {name, group}) =>
  group ? t('addressBook.plan.group', {name: groupLabel(t, group)}) : name;

/** "Shop · Port: 80 → 8080 · password removed" */
export const changeLine = (t, change) => {
  const step = ({field, phone, book}) =>
    change.kind === 'editedHere'
      ? `${field}: ${book} → ${phone}`
      : `${field}: ${phone} → ${book}`;
  return [
    subjectOf(t, change),
    ...change.differences.map(difference => step(inWords(t, difference))),
    ...(change.losesPassword ? [t('addressBook.plan.losesPassword')] : []),
  ].join(' · ');
};

export const conflictLines = (t, {kind, differences}) =>
  [
    t(`addressBook.plan.conflicts.${kind}`),
    ...differences.map(difference =>
      t('addressBook.plan.bothValues', inWords(t, difference)),
    ),
  ].join('\n');
