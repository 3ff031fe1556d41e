import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

/** Props for a Pressable whose long press opens a sheet, also by screen reader. */
export const useLongPress = openSheet => {
  const {t} = useTranslation();
  const isHeld = useRef(false);
  return {
    accessibilityActions: [
      {name: 'longpress', label: t('devices.moreActions')},
    ],
    onAccessibilityAction: openSheet,
    // Not onPressIn, which a quick tap gets only after its touch has ended.
    onTouchStart: () => {
      isHeld.current = false;
    },
    onLongPress: () => {
      isHeld.current = true;
      openSheet();
    },
    // A browser would turn the lifted finger into a click on the sheet's backdrop.
    onTouchEnd: event => isHeld.current && event.preventDefault(),
  };
};
