// Reads an HLS stream as a player would, and checks it against what AVPlayer needs.
import assert from 'node:assert/strict';

const download = async url => {
  const response = await fetch(url);
  assert.equal(response.status, 200, String(url));
  return Buffer.from(await response.arrayBuffer());
};

/** Loads the main playlist. The result's `reload()` reads the media playlist. */
export const openHls = async url => {
  assert.match(url, /\.m3u8$/);
  const main = String(await download(url));
  const [, codecs, name] =
    /#EXT-X-STREAM-INF:BANDWIDTH=\d+,CODECS="(.+)".*\n(.+)/.exec(main);

  const reload = async () => {
    const text = String(await download(new URL(name, url)));
    const tag = key => new RegExp(`#EXT-X-${key}:(.+)`).exec(text)[1];
    const segments = Array.from(
      text.matchAll(/#EXTINF:([\d.]+),\n(.+)/g),
      ([, seconds, file]) => ({seconds: Number(seconds), file}),
    );
    const target = Number(tag('TARGETDURATION'));
    const total = segments.reduce((sum, {seconds}) => sum + seconds, 0);
    assert.ok(segments.length >= 6 && total >= 3 * target, text);
    assert.ok(
      segments.every(({seconds}) => Math.round(seconds) <= target),
      text,
    );
    assert.ok(Date.parse(tag('PROGRAM-DATE-TIME')) > 0);
    const init = /URI="(.+)"/.exec(tag('MAP'))[1];
    return {
      target,
      segments,
      sequence: Number(tag('MEDIA-SEQUENCE')),
      hasEnded: text.includes('#EXT-X-ENDLIST'),
      /** The init segment and those segments, as one MP4. */
      download: async (chosen = segments) => {
        const files = [init, ...chosen.map(({file}) => file)];
        return Buffer.concat(
          await Promise.all(files.map(file => download(new URL(file, url)))),
        );
      },
    };
  };
  return {codecs, reload};
};
