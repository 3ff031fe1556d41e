// What a recorder lists: a channel's files and events of a day, and its dates of a month.
import pLimit from 'p-limit';
import {throwIfAborted} from '../../core/waiting.js';
import {dayBounds, monthBounds} from '../../core/zone.js';
import {createAnswerMemory} from './answerMemory.js';
import {createDiskCheck} from './diskCheck.js';
import {findListedDates} from './listedDates.js';

// Footage of today still grows; that of past days changes only when overwritten.
const TODAY_FRESH_MS = 15000;
const PAST_FRESH_MS = 600000;

export const createCatalogue = ({session, timers}) => {
  const memory = createAnswerMemory(timers);
  const disk = createDiskCheck({session, timers});
  // One calendar question at a time leaves room for the timeline's.
  const calendarQueue = pLimit(1);

  const recorderClock = async signal => {
    throwIfAborted(signal);
    const {zone, skewMs} = await session.clock(signal);
    return {zone, nowMs: timers.now() + skewMs};
  };

  // A recorder may list a file only once it has closed it.
  const freshMsOf = ({endMs}, nowMs) =>
    endMs + PAST_FRESH_MS < nowMs ? PAST_FRESH_MS : TODAY_FRESH_MS;

  /** `onPage(files)` hears of each page of a long list. An answer older than `freshMs` is not used. */
  const filesOfDay = async (channel, date, {signal, onPage, freshMs}) => {
    const {zone, nowMs} = await recorderClock(signal);
    const bounds = dayBounds(zone, date);
    const list = () =>
      session.call('segments', {channel, ...bounds, signal, onPage});
    return memory(
      `files ${channel} ${date}`,
      {freshMs: freshMs ?? freshMsOf(bounds, nowMs), signal},
      async hadAny => {
        const files = await disk.checked(list, {hadAny, signal});
        disk.noteFiles(channel, files);
        return files;
      },
    );
  };

  const eventsOfDay = async (channel, date, {signal, freshMs}) => {
    const {zone, nowMs} = await recorderClock(signal);
    const bounds = dayBounds(zone, date);
    return memory(
      `events ${channel} ${date}`,
      {freshMs: freshMs ?? freshMsOf(bounds, nowMs), signal},
      () => session.call('eventPeriods', {channel, ...bounds, signal}),
    );
  };

  const daysFromFiles = async (channel, month, signal) => {
    const {driver} = await session.connection();
    const {zone, nowMs} = await recorderClock(signal);
    const {startMs, endMs} = monthBounds(zone, month);
    return findListedDates(
      search => session.call('segments', {channel, ...search}),
      {
        zone,
        startMs,
        endMs: Math.min(endMs, nowMs),
        searchesOneDay: driver.searchesOneDay,
        signal,
      },
    );
  };

  const askDays = async (channel, month, signal) => {
    throwIfAborted(signal);
    return session.call('days', {channel, month, signal}).catch(error => {
      if (error.code !== 'unsupported') {
        throw error;
      }
      return daysFromFiles(channel, month, signal);
    });
  };

  return {
    recorderClock,
    filesOfDay,
    doubtDisk: disk.doubt,

    /** Files and events. `onFiles(files)` is called if the events take a search of their own. */
    recordingsOfDay: async (channel, date, {onFiles, ...options}) => {
      const files = await filesOfDay(channel, date, options);
      const {driver} = await session.connection();
      if (files.length === 0 || !driver.eventPeriods) {
        return files;
      }
      onFiles?.(files);
      const events = await eventsOfDay(channel, date, options);
      const isAllEvent = file =>
        events.some(
          ({startMs, endMs}) => startMs <= file.startMs && endMs >= file.endMs,
        );
      return [...files.filter(file => !isAllEvent(file)), ...events];
    },

    daysOfMonth: async (channel, month, signal) => {
      const {zone, nowMs} = await recorderClock(signal);
      const freshMs = freshMsOf(monthBounds(zone, month), nowMs);
      const list = () => askDays(channel, month, signal);
      return memory(`days ${channel} ${month}`, {freshMs, signal}, hadAny =>
        calendarQueue(() => disk.checked(list, {hadAny, signal})),
      );
    },
  };
};
