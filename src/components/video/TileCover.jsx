// What a tile shows in place of a picture. It is opaque: a frozen frame must not show
// through. `seeThrough` only dims a picture that is about to move.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator, Icon, Text, useTheme} from 'react-native-paper';
import {failureText} from '../../locales/failureText';
import {RemedyButtons} from './FailureLine';
import {stateText} from './tileText';

const ICONS = {
  idle: 'filmstrip',
  noSignal: 'video-off-outline',
  authFailed: 'lock-alert-outline',
  offline: 'lan-disconnect',
};
const SHORTEST_WITH_ICON = 80;
const SHORTEST_WITH_ICON_AND_CAUSE = 240;

/** A split, or a smaller tile, gives only the state; the cause then goes under the grid. */
export const fitsCause = ({width, height}) => width >= 300 && height >= 172;

export const TileCover = ({status, frame, isSingle, seeThrough, onRemedy}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {state, failure} = status;
  const roomy = isSingle && fitsCause(frame);
  const size = roomy ? 32 : 20;
  const symbol =
    state === 'connecting' ? (
      <ActivityIndicator size={size} aria-hidden />
    ) : (
      <Icon source={ICONS[state]} size={size} color={colors.secondaryText} />
    );
  const shortestWithIcon =
    roomy && failure ? SHORTEST_WITH_ICON_AND_CAUSE : SHORTEST_WITH_ICON;
  const hasWords = state !== 'idle';

  return (
    <View style={styles.cover}>
      <View
        style={[
          styles.backdrop,
          {backgroundColor: colors.card},
          seeThrough && styles.dimming,
        ]}
      />
      <View style={styles.words}>
        {(frame.height >= shortestWithIcon || !hasWords) && symbol}
        {hasWords && (
          <Text
            variant={roomy ? 'titleSmall' : 'bodySmall'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
            style={styles.line}>
            {stateText(t, status)}
          </Text>
        )}
        {roomy && failure && (
          <Text
            variant="bodyMedium"
            maxFontSizeMultiplier={1.2}
            style={[styles.line, {color: colors.secondaryText}]}>
            {failureText(t, failure)}
          </Text>
        )}
      </View>
      {roomy && failure && (
        <RemedyButtons failure={failure} onRemedy={onRemedy} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingTop: 16,
    pointerEvents: 'box-none',
  },
  backdrop: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  dimming: {opacity: 0.7},
  words: {alignItems: 'center', gap: 2, maxWidth: '92%', pointerEvents: 'none'},
  line: {textAlign: 'center'},
});
