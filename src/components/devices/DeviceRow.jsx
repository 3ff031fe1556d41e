// A saved recorder. Selected, it shows Live, Search and Edit.
import {memo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {Icon, Text, useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';
import {TOUCH_SIZE} from '../../../assets/styles/themes';
import {refusalOf} from '../../devices/refusal';
import {addressLabel, typeLabel} from '../../locales/deviceText';
import {selectStatus} from '../../store/devicesSlice';
import {Card} from '../Card';
import {PillButton} from '../PillButton';
import {useLongPress} from './useLongPress';

// Each status has its own shape, so that colour is not the only sign.
const STATUS_DOTS = {
  unknown: {icon: 'help-circle-outline', color: 'secondaryText'},
  reachable: {icon: 'check-circle', color: 'success'},
  unreachable: {icon: 'close-circle', color: 'error'},
};
const REFUSED_DOT = {icon: 'lock-alert', color: 'warning'};

const DragHandle = ({device, drag, actions}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Pressable
      accessibilityRole="adjustable"
      aria-label={t('devices.reorder', {name: device.name})}
      // A screen reader cannot drag: its swipes move the row by one.
      accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
      onAccessibilityAction={({nativeEvent: {actionName}}) =>
        actions.reorder(
          device,
          device.sortOrder + (actionName === 'increment' ? -1 : 1),
        )
      }
      delayPressIn={0}
      onPressIn={drag}
      style={styles.handle}>
      <Icon
        source="drag-horizontal-variant"
        size={24}
        color={colors.secondaryText}
      />
    </Pressable>
  );
};

const DeviceButtons = ({device, actions}) => {
  const {t} = useTranslation();
  const view = useRef(null);
  const button = (route, label, mode) => (
    <PillButton
      label={label}
      mode={mode}
      style={styles.button}
      onPress={() => actions.open(route, device)}
    />
  );
  return (
    <View
      ref={view}
      style={styles.buttons}
      onLayout={() => view.current && actions.buttonsShown(view.current)}>
      {button('Live', t('devices.live'), 'filled')}
      {button('Search', t('devices.search'), 'outlined')}
      {button('DeviceForm', t('common.edit'), 'outlined')}
    </View>
  );
};

/** Without `drag`, the row has no handle. */
export const DeviceRow = memo(({device, selected, lifted, drag, actions}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const status = useSelector(state => selectStatus(state, device.id));
  const refusal = refusalOf(device);
  const dot =
    refusal && status !== 'unreachable' ? REFUSED_DOT : STATUS_DOTS[status];
  const details = `${typeLabel(device.type)} · ${addressLabel(t, device)}`;
  const warning = device.passwordRef
    ? refusal && t(`devices.refused.${refusal}`)
    : t('devices.needsPassword');
  const longPress = useLongPress(() =>
    actions.ask({kind: 'deviceMenu', device}),
  );

  return (
    <Card
      flush
      style={[
        styles.card,
        (selected || lifted) && {backgroundColor: colors.accentTint},
      ]}>
      <View style={styles.line}>
        <Pressable
          role="button"
          aria-label={[
            device.name,
            details,
            t(`devices.status.${status}`),
            warning,
          ]
            .filter(Boolean)
            .join(', ')}
          aria-expanded={selected}
          onPress={() => actions.select(device.id)}
          {...longPress}
          style={({pressed}) => [styles.summary, pressed && styles.pressed]}>
          <Icon source={dot.icon} size={18} color={colors[dot.color]} />
          <View style={styles.texts}>
            <Text variant="titleSmall">{device.name}</Text>
            <Text
              variant="bodyMedium"
              numberOfLines={2}
              style={{color: colors.secondaryText}}>
              {details}
            </Text>
            {warning && (
              <Text variant="labelMedium" style={{color: colors.warning}}>
                {warning}
              </Text>
            )}
          </View>
        </Pressable>
        {drag && <DragHandle device={device} drag={drag} actions={actions} />}
      </View>
      {selected && <DeviceButtons device={device} actions={actions} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {marginBottom: 8, userSelect: 'none'},
  line: {flexDirection: 'row'},
  summary: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  pressed: {opacity: 0.6},
  texts: {flex: 1},
  // Without touchAction, a browser takes the drag for a scroll.
  handle: {
    width: TOUCH_SIZE + 4,
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
  },
  buttons: {flexDirection: 'row', gap: 8, padding: 12, paddingTop: 0},
  button: {flex: 1, paddingHorizontal: 4},
});
