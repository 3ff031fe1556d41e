// Which links are online, and when the others were last seen. The server keeps
// this in a file, for its next run and for `server status`.
import {openNotes} from '../dataFolder.js';
import {openClaims} from './claims.js';
import {openSites} from './sites.js';

// A crash leaves the last sightings this much too early, at most.
const SAVE_EVERY_MS = 60_000;
// The longer the file, the more changes wait for one write.
const SAVE_DELAY_MS_A_LINK = 0.5;

/** A sighting, under its claims' holder, is `{lastSeenAt, serialNumbers, serverPid?}`. */
export const createPresence = ({folder, timers, log}) => {
  const {entries, save} = openNotes(folder.json('presence'), log);
  const online = new Set();
  let cancelSave = null;

  const saveNow = () => {
    cancelSave?.();
    cancelSave = null;
    entries.forEach((sighting, holder) =>
      entries.set(holder, {
        ...sighting,
        ...(online.has(holder)
          ? {serverPid: process.pid, lastSeenAt: timers.now()}
          : {serverPid: undefined}),
      }),
    );
    save();
  };
  saveNow();
  const stopSaving = timers.every(SAVE_EVERY_MS, saveNow);

  return {
    count: () => entries.size,
    sightingOf: holder => entries.get(holder),
    note: (holder, {isOnline, serialNumbers}) => {
      online[isOnline ? 'add' : 'delete'](holder);
      entries.set(holder, {lastSeenAt: timers.now(), serialNumbers});
      cancelSave ??= timers.after(entries.size * SAVE_DELAY_MS_A_LINK, saveNow);
    },
    close: () => {
      stopSaving();
      saveNow();
    },
  };
};

const isRunning = pid => {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
};

// A server that was killed had no chance to mark its links offline.
const isOnline = ({serverPid, lastSeenAt}) =>
  Boolean(serverPid) &&
  isRunning(serverPid) &&
  Date.now() - lastSeenAt < 2 * SAVE_EVERY_MS;

/** `[{site, online, lastSeenAt, serialNumbers}]`. A link on the shared token has no `site`. */
export const readStatus = folder => {
  const sightings = folder.json('presence', {}).read();
  const names = openSites(folder).names();
  const {holderOf} = openClaims(folder);
  return [...new Set([...names.keys(), ...Object.keys(sightings)])]
    .map(holder => {
      const {lastSeenAt, serialNumbers = []} = sightings[holder] ?? {};
      return {
        site: names.get(holder) ?? null,
        online: isOnline(sightings[holder] ?? {}),
        lastSeenAt: lastSeenAt ? new Date(lastSeenAt).toISOString() : null,
        serialNumbers: serialNumbers.filter(one => holderOf(one) === holder),
      };
    })
    .filter(({site, serialNumbers}) => site || serialNumbers.length > 0)
    .sort((a, b) => (a.site ?? '').localeCompare(b.site ?? ''));
};
