// A group's heading: a tap folds it, and a long press offers Rename and Delete.
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {Icon, Text, useTheme} from 'react-native-paper';
import {CARD_RADIUS, TOUCH_SIZE} from '../../../assets/styles/themes';
import {groupLabel} from '../../locales/deviceText';
import {useLongPress} from './useLongPress';

export const GroupRow = memo(({group, count, open, actions}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const name = groupLabel(t, group);
  const longPress = useLongPress(() => actions.ask({kind: 'groupMenu', group}));

  return (
    <Pressable
      role="button"
      aria-label={t('devices.groupRow', {name, number: count})}
      aria-expanded={open}
      onPress={() => actions.toggleGroup(group.id)}
      {...longPress}
      style={({pressed}) => [
        styles.row,
        pressed && {backgroundColor: colors.accentTint},
      ]}>
      <Icon
        source={open ? 'chevron-down' : 'chevron-right'}
        size={22}
        color={colors.secondaryText}
      />
      <Text variant="titleSmall" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Text variant="bodyMedium" style={{color: colors.secondaryText}}>
        {count}
      </Text>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: CARD_RADIUS,
    userSelect: 'none',
  },
  name: {flexShrink: 1},
});
