// The child process of the phone's path test: what is not on the phone.
import {createBirpc} from 'birpc';
import {simulatorConnection} from '../../../desktop/demo.js';
import {readStamps} from '../../../simulator/frameStamp.js';
import {startSimulator} from '../../../simulator/index.js';
import {launchBrowser} from '../../support/browser.js';
import {openHlsPage, playHls} from '../../support/hlsInBrowser.js';
import {openHls} from '../../support/hlsPlaylist.js';
import {startReading} from '../../support/mediaOutput.js';
import {followFrames, stampIn} from '../../support/shownFootage.js';
import {pictureChecksums} from '../../support/testMedia.js';
import {until} from '../../support/until.js';
import {launchWebView, postToPage} from '../../support/webViews.js';

let simulator;
let webView;

const decode = file => ({
  stamps: readStamps(file),
  checksums: pictureChecksums(file),
});

/** Cuts off a fragment that has only partly arrived. */
const wholeFragments = bytes =>
  bytes.subarray(0, bytes.lastIndexOf('moof') - 4);

const phone = createBirpc(
  {
    async startRecorder(options) {
      simulator = await startSimulator(options);
      return simulatorConnection(options, simulator);
    },

    openConnections: () => simulator.recorder.open.connections,

    async readMp4(url, count) {
      const {response, bytes} = await startReading(url);
      await until(() => readStamps(bytes()).length > count);
      response.destroy();
      return {headers: response.headers, ...decode(wholeFragments(bytes()))};
    },

    async readHls(url, count) {
      const {reload} = await openHls(url);
      const firstSequence = (await reload()).sequence;
      return until(async () => {
        const {download, ...playlist} = await reload();
        const file = await download();
        return (
          readStamps(file).length > count && {
            playlist,
            firstSequence,
            ...decode(file),
          }
        );
      });
    },

    async launchWebView(name) {
      webView = await launchWebView(name);
    },
    closeWebView: () => webView.close(),
    loadPage: url =>
      webView.load(url, {
        scripts: [followFrames],
        onMessage: text => phone.onPageMessage(text),
      }),
    postToPage: (text, platform) => postToPage(webView, text, platform),

    /** Where each canvas lies, and the stamp of the frame on it. */
    async readCanvases() {
      const canvases = await webView.evaluate(() =>
        [...document.querySelectorAll('canvas')].map(canvas => {
          const {x, y} = canvas.getBoundingClientRect();
          return {x, y, ...canvas.footage};
        }),
      );
      return canvases.map(({x, y, count, shown}) => ({
        x,
        y,
        count,
        ...stampIn(shown),
      }));
    },

    async playHls(url, seconds) {
      const browser = await launchBrowser();
      try {
        const page = await openHlsPage(browser, url);
        const {frames, loaded} = await playHls(page, url, seconds);
        return {frames, stamps: readStamps(loaded)};
      } finally {
        await browser.close();
      }
    },
  },
  {
    post: data => process.send(data),
    on: listener => process.on('message', listener),
    eventNames: ['onPageMessage'],
  },
);

process.on('disconnect', () => process.exit());
