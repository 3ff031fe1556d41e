// The frame player on the page that a phone's media server serves, driven by the
// app's own end of it.
import {systemTimers} from '../../src/core/timers.js';
import {createPlayerPage} from '../../src/platform/players/playerPage.js';
import {postToPage} from './webViews.js';

/** Gives the app's end of the page, once the page is ready. */
export const openPlayerPage = async (webView, url, scripts) => {
  let isOpen = true;
  const page = createPlayerPage({
    // A busy machine must not be taken for a dead page.
    timers: {...systemTimers, every: () => () => {}},
    onVisit() {},
    // A message is lost only with its page, as on a phone.
    post: text => isOpen && postToPage(webView, text).catch(() => {}),
  });
  page.load(url);
  await new Promise((resolve, reject) => {
    const onMessage = text => resolve(page.receive(text));
    webView.load(url, {scripts, onMessage}).catch(reject);
  });
  return {...page, leave: () => (isOpen = false)};
};
