// Shows a bundled page. It runs no script and stores nothing.
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';

export const HtmlView = ({html, title}) => (
  <WebView
    aria-label={title}
    source={{html}}
    originWhitelist={['about:*']}
    javaScriptEnabled={false}
    dataDetectorTypes={['none']}
    incognito
    style={styles.page}
  />
);

const styles = StyleSheet.create({
  // No white flash before a dark page.
  page: {backgroundColor: 'transparent'},
});
