// A long text in a web view, in the app's colours.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_WIDTH, GUTTER} from '../../assets/styles/themes';
import {escapeXml} from '../net/xml';
import {HtmlView} from '../platform/widgets/HtmlView';

const element = (tag, text) =>
  text ? `<${tag}>${escapeXml(text)}</${tag}>` : '';

const sectionHtml = ({heading, text, folded}) =>
  element('h2', heading) +
  element('p', text) +
  (folded
    ? `<details>${element('summary', folded.label)}${element('p', folded.text)}</details>`
    : '');

/** `sections` are `{heading?, text, folded?: {label, text}}`, all plain text. */
export const DocumentPage = ({title, sections}) => {
  const {language} = useTranslation().i18n;
  const {colors, dark} = useTheme();
  const {left, right, bottom} = useSafeAreaInsets();
  const html = `<!doctype html>
    <html lang="${language}">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>
      html { color-scheme: ${dark ? 'dark' : 'light'}; font: 16px system-ui, sans-serif; font: -apple-system-body; }
      body { max-width: ${CONTENT_WIDTH}px; margin: 0 auto; padding: 1px ${GUTTER}px ${GUTTER + bottom}px;
        color: ${colors.text}; background: ${colors.background}; line-height: 1.5; overflow-wrap: anywhere; }
      :lang(ko) { word-break: keep-all; }
      h2 { font-size: 1.125em; margin: 24px 0 0; }
      h2 + p { margin: 4px 0 0; }
      p { white-space: pre-line; }
      summary { padding: 10px 0; color: ${colors.accent}; }
    </style>
    ${sections.map(sectionHtml).join('')}`;

  return (
    <View style={[styles.page, {paddingLeft: left, paddingRight: right}]}>
      <HtmlView html={html} title={title} />
    </View>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1},
});
