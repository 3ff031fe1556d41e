// A tile's name: below the picture, on it, or just the channel's number.
import {useTranslation} from 'react-i18next';
import {NAME_HEIGHT} from '../../store/tileFrames';
import {channelCaption} from './tileText';
import {VideoPill} from './VideoPill';

const MARGIN = 3;

const placeFor = ({left, top, width, height}, naming) =>
  naming === 'below'
    ? {
        left,
        top: top + height - 2,
        maxWidth: width,
        height: NAME_HEIGHT,
        backgroundColor: 'transparent',
      }
    : {left: left + MARGIN, top: top + MARGIN, maxWidth: width - 2 * MARGIN};

/** `children` go before the name. */
export const TileName = ({channel, frame, naming, children}) => {
  const {t} = useTranslation();
  return (
    <VideoPill
      text={naming === 'number' ? channel.number : channelCaption(t, channel)}
      style={placeFor(frame, naming)}>
      {children}
    </VideoPill>
  );
};
