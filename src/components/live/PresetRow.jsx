// A button for each of a camera's presets.
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import {usePresets} from '../../hooks/live/usePresets';
import {ControlButton} from '../video/ControlButton';

export const PresetRow = ({client, channel, onFailure}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {presets, hasFailed} = usePresets(client, channel);

  if (hasFailed) {
    return (
      <Text variant="bodySmall" style={{color: colors.secondaryText}}>
        {t('video.presetsUnread')}
      </Text>
    );
  }

  const renderPreset = ({item: {id, name}}) => (
    <ControlButton
      caption={name || t('video.preset', {id})}
      style={[styles.preset, {borderColor: colors.inputBorder}]}
      onPress={() => client.goToPreset(channel, id).catch(onFailure)}
    />
  );

  return (
    presets?.length > 0 && (
      <FlatList
        horizontal
        aria-label={t('video.presets')}
        data={presets}
        renderItem={renderPreset}
        style={styles.row}
        contentContainerStyle={styles.presets}
      />
    )
  );
};

const styles = StyleSheet.create({
  row: {flexGrow: 0},
  presets: {flexGrow: 1, justifyContent: 'center', gap: 4},
  preset: {borderWidth: 1, paddingHorizontal: 12},
});
