// A scrolling page whose fields and footer stay clear of the keyboard, the
// notch and the home bar.
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useHeaderHeight} from '@react-navigation/elements';
import {useContext} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_WIDTH, GUTTER} from '../../assets/styles/themes';

/** `footer` holds buttons, in a row that stays in view. */
export const FormScreen = ({children, scrollRef, footer}) => {
  const {colors} = useTheme();
  const {left, right, bottom} = useSafeAreaInsets();
  const overTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const homeBar = overTabs ? 0 : bottom;
  const sides = {paddingLeft: left, paddingRight: right};

  return (
    // Edge to edge, Android does not resize the window for the keyboard either.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={useHeaderHeight() - (footer ? homeBar : 0)}
      style={styles.screen}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[sides, !footer && {paddingBottom: homeBar}]}>
        <View style={[styles.column, styles.fields]}>{children}</View>
      </ScrollView>
      {footer && (
        <View
          style={[
            styles.footer,
            sides,
            {
              backgroundColor: colors.card,
              borderColor: colors.divider,
              paddingBottom: homeBar,
            },
          ]}>
          <View style={[styles.column, styles.buttons]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  column: {width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center'},
  fields: {padding: GUTTER, gap: GUTTER},
  footer: {borderTopWidth: StyleSheet.hairlineWidth},
  buttons: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
});
