// From a serial number to its link, or to why there is none.
import {parseSerial} from '../../src/devices/address.js';
import {openClaims} from './claims.js';
import {createPresence} from './presence.js';

/**
 * @typedef {object} Link
 * @property {object} socket
 * @property {Map<string, {phone, isAccepted}>} calls
 * @property {() => boolean} isAllowed False once its site is revoked.
 * @property {string} [name] For the log. It has this and the next two once it has signed.
 * @property {string} [publicKey]
 * @property {string} [holder] See claims.js.
 * @property {string[]} serials
 */

export const createDirectory = ({folder, timers, log}) => {
  const claims = openClaims(folder);
  const presence = createPresence({folder, timers, log});
  const bySerial = new Map();
  const byHolder = new Map();

  const note = ({holder}, serialNumbers) =>
    presence.note(holder, {isOnline: byHolder.has(holder), serialNumbers});

  const unlist = link =>
    link.serials.forEach(
      serial => bySerial.get(serial) === link && bySerial.delete(serial),
    );

  /** Gives those of `serials` that the link now holds. */
  const reserve = (link, serials) => {
    const held = serials.filter(
      serial =>
        serial && parseSerial(serial) === serial && claims.claim(serial, link),
    );
    note(link, held);
    return held;
  };

  return {
    reserve,
    linkCount: presence.count,
    close: presence.close,

    /** As `reserve`, and has their calls go to this link. */
    register: (link, serials) => {
      // A link whose address has changed is back before its old connection is missed.
      const before = byHolder.get(link.holder);
      byHolder.set(link.holder, link);
      unlist(before ?? link);
      link.serials = reserve(link, serials);
      link.serials.forEach(serial => bySerial.set(serial, link));
      if (!before) {
        log(
          `${link.name} is online: ${link.serials.join(', ') || 'no recorder yet'}`,
        );
      }
      return link.serials;
    },

    leave: link => {
      unlist(link);
      if (byHolder.get(link.holder) === link) {
        byHolder.delete(link.holder);
        note(link, link.serials);
        log(`${link.name} is offline`);
      }
    },

    find: serial => {
      const link = bySerial.get(serial);
      return link?.isAllowed() ? link : null;
    },

    /** `{reason: 'unknown'}`, or `{since}` where that is known. */
    whyAbsent: serial => {
      const holder = serial && claims.holderOf(serial);
      const {lastSeenAt, serialNumbers = [serial]} =
        presence.sightingOf(holder) ?? {};
      return holder && serialNumbers.includes(serial)
        ? {since: lastSeenAt}
        : {reason: 'unknown'};
    },
  };
};
