// The one web view in which the frame player draws a whole grid. The tiles, which
// are its `children`, lie over it with their labels and covers.
import {createContext, useEffect, useRef, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {useAnimatedReaction} from 'react-native-reanimated';
import {WebView} from 'react-native-webview';
import {scheduleOnRN} from 'react-native-worklets';
import {systemTimers as timers} from '../../core/timers';
import {ignore} from '../../core/waiting';
import {createPlayerPage} from './playerPage';

export const PlayerPageContext = createContext(null);

// The library hands any address that is not on this list to the system's browser.
const ALL_ORIGINS = ['*'];

/** `view` is the zoom, as a shared value. `findPage()` gives the page's URL ahead of any feed. */
export const PlayerStage = ({view, findPage, children}) => {
  const webView = useRef(null);
  const [visit, setVisit] = useState(null);
  const [page] = useState(() =>
    createPlayerPage({
      timers,
      onVisit: setVisit,
      post: text => webView.current?.postMessage(text),
    }),
  );

  useEffect(() => {
    if (Platform.OS === 'ios') {
      // It only saves time: each feed names the page too.
      findPage?.().then(page.load, ignore);
    }
  }, [page, findPage]);

  const {setView} = page;
  useAnimatedReaction(
    () => view.get(),
    latest => scheduleOnRN(setView, latest),
  );

  return (
    <PlayerPageContext value={page}>
      {visit && (
        <View aria-hidden style={styles.stage}>
          <WebView
            key={visit.number}
            ref={webView}
            source={{uri: visit.url}}
            originWhitelist={ALL_ORIGINS}
            onShouldStartLoadWithRequest={({url}) => url === visit.url}
            onMessage={({nativeEvent}) => page.receive(nativeEvent.data)}
            onError={page.lose}
            onHttpError={page.lose}
            onContentProcessDidTerminate={page.lose}
            onRenderProcessGone={page.lose}
            mediaPlaybackRequiresUserAction={false}
            // It would send the page's address to a service outside.
            fraudulentWebsiteWarningEnabled={false}
            automaticallyAdjustContentInsets={false}
            scrollEnabled={false}
            incognito
            style={styles.page}
          />
        </View>
      )}
      {children}
    </PlayerPageContext>
  );
};

const styles = StyleSheet.create({
  stage: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  page: {backgroundColor: 'transparent'},
});
