// The QR code on a maker's label. It holds no address, and may hold a code that
// is the device's first password: only the serial number and the make are taken.
import {FAMILIES} from '../families/index.js';
import {parseSerial} from './address.js';

const MAX_LENGTH = 300;

// Each gives the serial number as its first group. None is known from a maker's own document.
const LABELS = [
  // {SN:…,DT:model,SC:safety code}
  ['dahua', /^\{(?:[^{}]*,)?\s*"?SN"?\s*:\s*"?(\w+)"?\s*(?:,[^{}]*)?\}$/],
  // A web address, the serial number, a verification code and the model, a line each.
  ['hikvision', /^\S+\.\S+[\r\n]\s*([A-Z]{0,2}\d{7,9})[ \t]*(?:[\r\n][^]*)?$/],
  ['hikvision', /^(i?DS-[\w()/+-]{20,60})$/],
  ['hikvision', /^(?=.{9}$)([A-Z]{0,2}\d+)$/i],
  ['reolink', /^(9527[A-Z\d]{12})$/i],
  ['uniview', /^(210235[A-Z\d]{14})$/i],
  ['xiongmai', /^(?=.*[A-F])([A-F\d]{16})$/i],
  ['dahua', /^(?=.*\d)([A-Z\d]{7}[A-Z]{3}[A-F\d]{5}|AM[A-Z\d]{16})$/i],
  // Longer ones may be Uniview's register code, which ties a device to an account.
  [null, /^(?=(?:.*\d){3})(?=.*[A-Z])([A-Z\d]{8,20})$/i],
];

/** `{serialNumber, type}`, where `type` is a guess or null; else null. */
export const readSticker = scanned => {
  const text = scanned.length <= MAX_LENGTH ? scanned.trim() : '';
  const [type, pattern] = LABELS.find(([, each]) => each.test(text)) ?? [];
  const serial = pattern?.exec(text)[1];
  const serialNumber = parseSerial(
    FAMILIES[type]?.probe.labelOf?.(serial) ?? serial,
  );
  return serialNumber && {serialNumber, type};
};
