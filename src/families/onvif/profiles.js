// Media profiles to channels. ONVIF has neither channel numbers nor a main or
// sub flag, so both are worked out.
import {asList, textOf} from '../../net/xml.js';

const HIGHEST_CHANNEL = 512;

const readPtz = ptz =>
  ptz && {
    node: textOf(ptz.NodeToken),
    panTilt: Boolean(ptz.DefaultContinuousPanTiltVelocitySpace),
    zoom: Boolean(ptz.DefaultContinuousZoomVelocitySpace),
  };

const readProfile = profile => {
  const media2 = profile.Configurations;
  const source = media2?.VideoSource ?? profile.VideoSourceConfiguration;
  const encoder = media2?.VideoEncoder ?? profile.VideoEncoderConfiguration;
  const size = encoder?.Resolution;
  return {
    token: profile['@token'],
    name: textOf(profile.Name) ?? '',
    source: textOf(source?.SourceToken),
    sourceConfiguration: source?.['@token'],
    hasEncoder: encoder !== undefined,
    encoding: textOf(encoder?.Encoding),
    pixels: Number(size?.Width) * Number(size?.Height) || 0,
    ptz: readPtz(media2?.PTZ ?? profile.PTZConfiguration),
  };
};

/** Those that pass, unless none does. */
export const prefer = (list, test) =>
  list.some(test) ? list.filter(test) : list;

const chooseStreams = profiles => {
  // With no sizes to go by, they are the first and second listed.
  const playable = prefer(
    prefer(profiles, ({pixels}) => pixels > 0),
    ({encoding}) => !/PEG/i.test(encoding),
  );
  const best = (list, sign) =>
    list.reduce((a, b) => (sign * (b.pixels - a.pixels) > 0 ? b : a), list[0]);
  const main = best(playable, 1);
  const others = playable.filter(profile => profile !== main);
  return {main: main.token, sub: (best(others, -1) ?? main).token};
};

const asChannelNumbers = found => {
  const step = found.every(number => number % 100 === 0) ? 100 : 1;
  const first = found.includes(0) ? 1 : 0;
  const numbers = found.map(number => number / step + first);
  const valid = numbers.filter(number => number <= HIGHEST_CHANNEL);
  return new Set(valid).size === found.length ? numbers : null;
};

/** From "Channel3" in the names, else the digits that tell the tokens apart, else the order. */
const numberChannels = firstProfiles => {
  const named = firstProfiles.map(({name}) =>
    Number(/channel[ _]?(\d+)/i.exec(name)?.[1]),
  );
  const digits = firstProfiles.map(({source}) => source.match(/\d+/g) ?? []);
  const columns = digits[0].map((_, at) => digits.map(row => Number(row[at])));
  const candidates = firstProfiles.length > 1 ? [named, ...columns] : [];
  return (
    candidates.map(asChannelNumbers).find(Boolean) ??
    firstProfiles.map((_, index) => index + 1)
  );
};

/**
 * `[{number, main, sub, ptz, tokens}]` from either media service's reply: the
 * streams' profile tokens, and every token by which a recording may name the channel.
 */
export const readChannels = ({Profiles}) => {
  const withVideo = asList(Profiles)
    .map(readProfile)
    .filter(({token, source}) => token && source);
  const bySource = new Map();
  for (const profile of withVideo) {
    bySource.set(profile.source, [
      ...(bySource.get(profile.source) ?? []),
      profile,
    ]);
  }
  // A source with no encoder at all is an empty slot.
  const groups = prefer([...bySource.values()], profiles =>
    profiles.some(({hasEncoder}) => hasEncoder),
  );
  const numbers =
    groups.length > 0 && numberChannels(groups.map(([first]) => first));
  return groups
    .map((profiles, index) => {
      const movable = profiles.find(({ptz}) => ptz);
      return {
        number: numbers[index],
        ...chooseStreams(profiles),
        ptz: movable ? {...movable.ptz, profile: movable.token} : null,
        tokens: profiles
          .flatMap(each => [each.source, each.token, each.sourceConfiguration])
          .filter(Boolean),
      };
    })
    .sort((a, b) => a.number - b.number);
};
