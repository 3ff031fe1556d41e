// The video screens' own header: the navigator's has no second line.
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {ControlButton} from './ControlButton';

export const BackButton = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ControlButton
      icon={Platform.OS === 'ios' ? 'chevron-left' : 'arrow-left'}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
};

/**
 * `details` are the parts of the second line, and `children` go at the far end.
 * A `slim` header is one line of text, with no button.
 */
export const VideoHeader = ({
  session: {device, info},
  details,
  slim,
  children,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const route = {
    local: t('video.routeLocal'),
    direct: t('video.routeDirect'),
    relay: t('video.routeRelay'),
  }[info?.route];

  const titles = (
    <View style={slim ? styles.line : styles.titles}>
      <Text
        variant={slim ? 'labelMedium' : 'titleMedium'}
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.name}>
        {device?.name}
      </Text>
      <Text
        variant="bodySmall"
        numberOfLines={slim ? 1 : 2}
        maxFontSizeMultiplier={1.3}
        style={{color: colors.secondaryText}}>
        {[...details, route].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );

  return slim ? (
    titles
  ) : (
    <View style={styles.header}>
      <BackButton />
      {titles}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 4,
    paddingRight: 12,
  },
  titles: {flex: 1},
  line: {flexDirection: 'row', justifyContent: 'center', gap: 8, padding: 2},
  name: {flexShrink: 1},
});
