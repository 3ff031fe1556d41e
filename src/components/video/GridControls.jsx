// The layout buttons, and the page arrows with their indicator. Each is a row, or a column if `upright`.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, useTheme} from 'react-native-paper';
import Svg, {Path} from 'react-native-svg';
import {ControlButton} from './ControlButton';

const GLYPH_SIZE = 18;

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

export const LayoutButtons = ({layouts, grid, upright}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();

  const layoutButton = layout => {
    const selected = layout === grid.layout;
    return (
      <ControlButton
        key={layout}
        icon={({color}) =>
          layoutGlyph(layout, selected ? color : colors.secondaryText)
        }
        label={
          layout === 1 ? t('video.singleView') : t('video.split', {layout})
        }
        selected={selected}
        onPress={() => grid.actions.layoutChosen(layout)}
      />
    );
  };
  return (
    <View style={!upright && styles.row}>{layouts.map(layoutButton)}</View>
  );
};

export const PageButtons = ({grid: {page, pages, actions}, upright}) => {
  const {t} = useTranslation();
  return (
    <View style={!upright && styles.row}>
      <ControlButton
        icon="chevron-left"
        label={t('video.previousPage')}
        disabled={page === 0}
        onPress={() => actions.pageChosen(page - 1)}
      />
      <Text
        variant={upright ? 'labelMedium' : 'labelLarge'}
        aria-label={t('video.page', {page: page + 1, pages})}
        aria-live="polite"
        maxFontSizeMultiplier={1.2}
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
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  indicator: {minWidth: 40, textAlign: 'center'},
});
