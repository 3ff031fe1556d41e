// Runs inside the phone's namespace: the phone's end of a tunnel in Chromium,
// whose libwebrtc is as new as a phone's. Prints what the page reports.
import {launchBrowser} from './browser.js';
import {bundle} from './bundle.js';

const script = await bundle(new URL('./chromiumPhonePage.js', import.meta.url));
const browser = await launchBrowser([
  '--disable-features=WebRtcHideLocalIpsWithMdns',
  // The only certificate in this namespace is the test bed's own.
  '--ignore-certificate-errors',
]);
try {
  const page = await browser.newPage();
  await page.addScriptTag({content: script});
  const seen = await page.evaluate(
    settings => window.entry.run(settings),
    JSON.parse(process.argv[2]),
  );
  console.log(JSON.stringify(seen));
} finally {
  await browser.close();
}
