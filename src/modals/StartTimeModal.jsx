// Asks for the time of day to play from, with the platform's own picker.
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {PillButton} from '../components/PillButton';
import {opensOwnDialog, TimePicker} from '../platform/widgets/TimePicker';
import {SheetModal} from './SheetModal';

const TimeForm = ({initialTime, onPick}) => {
  const {t, i18n} = useTranslation();
  const {colors, fonts} = useTheme();
  const [time, setTime] = useState(initialTime);
  return (
    <>
      <TimePicker
        value={time}
        label={t('video.startTime')}
        language={i18n.language}
        textStyle={{color: colors.text, fontFamily: fonts.default.fontFamily}}
        onChange={setTime}
      />
      <PillButton
        icon="play"
        label={t('video.playFromHere')}
        style={styles.play}
        onPress={() => onPick(time)}
      />
    </>
  );
};

/** Times are `{hour, minute}`. */
export const StartTimeModal = ({visible, initialTime, onPick, onClose}) => {
  const {t} = useTranslation();
  if (opensOwnDialog) {
    return (
      visible && (
        <TimePicker value={initialTime} onChange={onPick} onDismiss={onClose} />
      )
    );
  }
  return (
    <SheetModal
      visible={visible}
      title={t('video.startTime')}
      onClose={onClose}>
      <TimeForm initialTime={initialTime} onPick={onPick} />
    </SheetModal>
  );
};

const styles = StyleSheet.create({
  play: {marginTop: 16},
});
