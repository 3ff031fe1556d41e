// The layout buttons, and the page arrows with their indicator.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import Svg, {Path} from 'react-native-svg';
import {TOUCH_SIZE} from '../../../assets/styles/themes';
import {ControlButton} from './ControlButton';

const GLYPH_SIZE = 22;

const layoutGlyph = (layout, color) => {
  const side = Math.sqrt(layout);
  const pitch = (GLYPH_SIZE + 2) / side;
  const cell = pitch - 2;
  const cells = Array.from(
    {length: layout},
    (_, slot) =>
      `M${(slot % side) * pitch} ${Math.floor(slot / side) * pitch}h${cell}v${cell}h${-cell}z`,
  );
  return (
    <Svg width={GLYPH_SIZE} height={GLYPH_SIZE}>
      <Path d={cells.join('')} fill={color} />
    </Svg>
  );
};

export const GridControls = ({layouts, grid}) => {
  const {t} = useTranslation();
  const group = [styles.group, {backgroundColor: useTheme().colors.card}];
  const {page, pages, actions} = grid;

  return (
    <View style={styles.row}>
      <View style={group}>
        {layouts.map(layout => (
          <ControlButton
            key={layout}
            icon={({color}) => layoutGlyph(layout, color)}
            label={
              layout === 1 ? t('video.singleView') : t('video.split', {layout})
            }
            selected={layout === grid.layout}
            onPress={() => actions.layoutChosen(layout)}
          />
        ))}
      </View>
      <View style={group}>
        <ControlButton
          icon="chevron-left"
          label={t('video.previousPage')}
          disabled={page === 0}
          onPress={() => actions.pageChosen(page - 1)}
        />
        <Text
          variant="labelLarge"
          aria-label={t('video.page', {page: page + 1, pages})}
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
          style={styles.indicator}>
          {`${page + 1}/${pages}`}
        </Text>
        <ControlButton
          icon="chevron-right"
          label={t('video.nextPage')}
          disabled={page === pages - 1}
          onPress={() => actions.pageChosen(page + 1)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 8,
  },
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: TOUCH_SIZE / 2,
  },
  indicator: {minWidth: 42, textAlign: 'center'},
});
