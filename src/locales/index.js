// Text and dates in the phone's language: English, Korean or Japanese.
import {enUS as enDates} from 'date-fns/locale/en-US';
import {ja as jaDates} from 'date-fns/locale/ja';
import {ko as koDates} from 'date-fns/locale/ko';
import i18next from 'i18next';
import {initReactI18next, useTranslation} from 'react-i18next';
import {getLocales} from 'react-native-localize';
import {en} from './en';
import {ja} from './ja';
import {ko} from './ko';

const DATE_LOCALES = {en: enDates, ko: koDates, ja: jaDates};

export const phoneLanguage = () => {
  const language = getLocales()[0]?.languageCode;
  return language in DATE_LOCALES ? language : 'en';
};

export const i18n = i18next.createInstance();

i18n.use(initReactI18next).init({
  lng: phoneLanguage(),
  fallbackLng: 'en',
  resources: {
    en: {translation: en},
    ko: {translation: ko},
    ja: {translation: ja},
  },
  initAsync: false,
  interpolation: {escapeValue: false},
});

/** The date-fns locale, for `format(date, 'PPp', {locale})`. */
export const useDateLocale = () => DATE_LOCALES[useTranslation().i18n.language];
