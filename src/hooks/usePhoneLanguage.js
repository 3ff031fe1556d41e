// Android keeps the app running while its language is changed in Settings.
import {useEffect} from 'react';
import {i18n, phoneLanguage} from '../locales';
import {useForeground} from './useForeground';

export const usePhoneLanguage = () => {
  const inFront = useForeground();
  useEffect(() => {
    if (inFront && i18n.language !== phoneLanguage()) {
      i18n.changeLanguage(phoneLanguage());
    }
  }, [inFront]);
};
