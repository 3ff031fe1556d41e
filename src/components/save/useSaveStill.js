// The Save still button of a single view: from the picture on screen to the share sheet.
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {isUnplayable} from '../../core/failures';
import {toFailure} from '../../core/RecorderError';
import {fixedZone} from '../../core/zone';
import {fileName} from '../../hooks/save/fileName';
import {takeStill} from '../../hooks/save/takeStill';
import {failureText} from '../../locales/failureText';
import {shareStill} from '../../platform/share';
import {showError} from '../ToastHost';

const phoneZone = () => fixedZone(-new Date().getTimezoneOffset());

/** Gives the button's props. */
export const useSaveStill = (session, {visible, audioOn}, {isLive}) => {
  const {t} = useTranslation();
  const [busy, setBusy] = useState(false);
  const {device, info, active} = session;
  const hasMoment = useSelector(
    ({playback}) => isLive || playback.position !== null,
  );
  const [camera] = visible;

  const save = async () => {
    const request = {channel: camera.number, isLive, audio: audioOn};
    const {jpegBase64, origin, ...taken} = await takeStill(session, request);
    const name = fileName(t, {
      ...taken,
      deviceName: device.name,
      camera,
      zone: info.zone ?? phoneZone(),
      extension: 'jpg',
    });
    if (origin !== 'main') {
      showError(t(`save.stillFrom.${origin}`));
    }
    await shareStill({name, jpegBase64});
  };

  const report = error => {
    if (!isLive && isUnplayable(error)) {
      showError(t('save.stillUndecodable'));
    } else if (error.code !== 'cancelled') {
      showError(failureText(t, toFailure(error)));
    }
  };

  const onPress = async () => {
    setBusy(true);
    await save().catch(report);
    setBusy(false);
  };

  return {onPress, busy, disabled: !active || !hasMoment};
};
