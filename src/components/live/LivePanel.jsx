// Holds the PTZ keys or the alarm switches: a card under the picture, or a column beside it.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from 'react-native-paper';
import {Card} from '../Card';
import {ControlButton} from '../video/ControlButton';
import {useLandscape} from '../video/useFullScreen';

/** `width` is the column's. It takes the toolbar's place, and so has its own way out. */
export const LivePanel = ({title, width, onClose, children}) => {
  const {t} = useTranslation();
  if (!useLandscape()) {
    return <Card style={styles.card}>{children}</Card>;
  }
  return (
    <View style={[styles.column, {width}]}>
      <View style={styles.heading}>
        <Text variant="titleSmall" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <ControlButton
          icon="close"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {marginHorizontal: 8, marginTop: 4, padding: 8},
  column: {marginHorizontal: 8, paddingBottom: 4},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 4,
  },
});
