// The documents in which a device describes its cameras, their abilities and its clock.
import {asList} from '../../../net/xml.js';
import {nameOf} from '../cameras.js';
import {readClock} from '../clock.js';
import {readLocalTime} from './documents.js';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const hasBit = (text, bit) => ((Number(text) >> bit) & 1) === 1;

export const claimsEventSearch = ({Support}) =>
  hasBit(Support?.replayVersion, 1);

export const readSlots = ({ChannelInfoList}) =>
  asList(ChannelInfoList?.ChannelInfo)
    .filter(({channelId}) => /^\d{1,3}$/.test(channelId))
    .map(({channelId, state, devName, uid}) => ({
      id: Number(channelId),
      name: nameOf(devName),
      uid: nameOf(uid),
      isEmpty: state === 'none',
    }));

/** One entry for each channel, from 0. */
export const readAbilities = ({Support}) => {
  const abilities = [];
  for (const item of asList(Support?.item)) {
    if (/^\d{1,3}$/.test(item.chnID)) {
      abilities[Number(item.chnID)] = {
        ptz: Number(item.ptzType) > 0,
        takesSpeed: true,
        hasDiagonals: !hasBit(item.ptzControl, 1),
        hasPlayback: Support.replayVersion !== '0',
        hasSiren: hasBit(item.audioVersion, 2),
        hasSecondLens: asList(item.subItem).some(({chnID}) => chnID === '1'),
      };
    }
  }
  return abilities;
};

const readSummer = dst => {
  const change = edge => {
    const number = name => parseInt(dst[edge + name], 10);
    const named = WEEKDAYS.indexOf(String(dst[`${edge}Weekday`]).slice(0, 3));
    return {
      month: number('Month'),
      week: number('WeekIndex'),
      weekday: named < 0 ? number('Weekday') : named,
      minutes: number('Hour') * 60 + number('Minute'),
    };
  };
  return {
    isOn: dst.enable === '1',
    hours: Number(dst.offset),
    start: change('start'),
    end: change('end'),
  };
};

export const readDeviceClock = ({SystemGeneral: general}, {Dst}, nowMs) =>
  readClock({
    localTime: readLocalTime(general),
    secondsWest: parseInt(general?.timeZone, 10),
    summer: Dst && readSummer(Dst),
    nowMs,
  });
