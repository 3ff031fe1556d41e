// Writes a trace's entries as text. All that came from the user or the recorder passes the mask.
import {showBody} from './bodies.js';

const CHALLENGE_PART =
  /\b([\w-]{1,40}) ?= ?(?:"([^"]*)"|([^\s,]*))|\b(?:Basic|Digest|Bearer)\b/gi;

const showField = (name, value, mask) => {
  if (/^www-authenticate$/i.test(name)) {
    return Array.from(value.matchAll(CHALLENGE_PART), ([scheme, key, a, b]) =>
      key ? `${mask.words(key)}=${mask.value(key, a ?? b)}` : scheme,
    ).join(' ');
  }
  if (/^authorization$/i.test(name)) {
    return /^(Basic|Digest)\b/.exec(value)?.[0] ?? 'other';
  }
  const [timeout = ''] = /;\s*timeout=\d{1,4}$/.exec(value) ?? [];
  return (
    mask.value(name, value.slice(0, value.length - timeout.length)) + timeout
  );
};

/** @param {import('./log.js').Entry} entry */
const showEntry = (entry, mask) => {
  const {atMs, title, target, fields = {}, body, bodyBytes, decode} = entry;
  const isWhole = body?.length >= bodyBytes;
  const details = [
    ...Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(
        ([name, value]) =>
          `${mask.words(name)}: ${showField(name, String(value), mask)}`,
      ),
    ...(bodyBytes ? [`(${bodyBytes} bytes)`] : []),
    ...(body?.length ? showBody(decode?.(body) ?? body, isWhole, mask) : []),
  ];
  const head = [(atMs / 1000).toFixed(3), title, target && mask.url(target)];
  return [head.filter(Boolean).join(' '), ...details].join('\n    ');
};

export const writeReport = (entries, mask) => {
  const write = () => entries.map(entry => showEntry(entry, mask));
  // The mask learns tokens as it goes, and one may be quoted before it is named.
  write();
  return [
    'DVR Remote Viewer trace. Times are in seconds; #n is a socket, > sent and < received.',
    'A hidden value is written <n>, with the same number each time.',
    '',
    ...write(),
    '',
  ].join('\n');
};
