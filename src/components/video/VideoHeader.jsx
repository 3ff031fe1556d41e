// The video screens' own header: the navigator's could not float over the picture.
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {ControlButton} from './ControlButton';

/** `details` are the parts of the second line; `children` go at the far end. */
export const VideoHeader = ({session: {device, info}, details, children}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const route = {
    local: t('video.routeLocal'),
    direct: t('video.routeDirect'),
    relay: t('video.routeRelay'),
  }[info?.route];

  return (
    <View style={styles.header}>
      <ControlButton
        icon={Platform.OS === 'ios' ? 'chevron-left' : 'arrow-left'}
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <Text variant="titleMedium" role="heading" numberOfLines={1}>
          {device?.name}
        </Text>
        <Text
          variant="bodySmall"
          numberOfLines={2}
          style={{color: colors.secondaryText}}>
          {[...details, route].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 4,
    paddingRight: 12,
  },
  titles: {flex: 1},
});
