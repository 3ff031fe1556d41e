// Plays HLS with hls.js in Chromium, with low-latency mode off, as on an iPhone.
import {createRequire} from 'node:module';

const HLS_JS = createRequire(import.meta.url).resolve('hls.js/dist/hls.min.js');

/** A blank page of the stream's own origin, since the phone's server allows no other. */
export const openHlsPage = async (browser, url) => {
  const page = await browser.newPage();
  const blank = new URL('/', url).href;
  await page.route(blank, route =>
    route.fulfill({contentType: 'text/html', body: ''}),
  );
  await page.goto(blank);
  await page.unroute(blank);
  await page.addScriptTag({path: HLS_JS});
  return page;
};

/**
 * Plays `seconds` on from the first frame. Gives each frame shown as
 * `{at, seconds}`, with `at` in epoch ms, and all media loaded as latin1 text.
 */
export const playHls = (page, url, seconds) =>
  page.evaluate(
    given =>
      new Promise((resolve, reject) => {
        const {Hls} = window;
        const video = document.body.appendChild(
          document.createElement('video'),
        );
        const hls = new Hls({lowLatencyMode: false});
        const played = {frames: [], loaded: ''};
        const onFrame = (now, {expectedDisplayTime, mediaTime}) => {
          const at = performance.timeOrigin + expectedDisplayTime;
          played.frames.push({at, seconds: mediaTime});
          if (mediaTime - played.frames[0].seconds > given.seconds) {
            hls.destroy();
            resolve(played);
          } else {
            video.requestVideoFrameCallback(onFrame);
          }
        };
        video.requestVideoFrameCallback(onFrame);
        hls.on(Hls.Events.BUFFER_APPENDING, (name, {data}) => {
          played.loaded += new TextDecoder('latin1').decode(data);
        });
        hls.on(
          Hls.Events.ERROR,
          (name, {fatal, details}) => fatal && reject(new Error(details)),
        );
        video.autoplay = true;
        video.muted = true;
        hls.loadSource(given.url);
        hls.attachMedia(video);
      }),
    {url, seconds},
  );
