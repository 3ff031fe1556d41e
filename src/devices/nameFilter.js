// Finds names while they are being typed. Korean is compared key by key, since
// 차고 passes through ㅊ, 차 and 착; Japanese, without regard to kana script or marks.

const FIRST_FINAL = 0x11a8;
const FINALS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ';
const COMPOSED =
  'ㅘㅗㅏ ㅙㅗㅐ ㅚㅗㅣ ㅝㅜㅓ ㅞㅜㅔ ㅟㅜㅣ ㅢㅡㅣ ' +
  'ぁあ ぃい ぅう ぇえ ぉお っつ ゃや ゅゆ ょよ';
const KATAKANA_TO_HIRAGANA = 0x60;
// Korean and Japanese are spaced as the writer pleases.
const LETTER = '[\\u1100-\\u11ff\\u3005\\u3040-\\u30ff\\u3400-\\u9fff]';
const LOOSE_SPACE = new RegExp(`(${LETTER}) | (?=${LETTER})`, 'g');

const KEYSTROKES = new Map([
  ...FINALS.normalize('NFKD')
    .split(' ')
    .map((keys, index) => [String.fromCharCode(FIRST_FINAL + index), keys]),
  ...COMPOSED.normalize('NFKD')
    .split(' ')
    .map(entry => [entry[0], entry.slice(1)]),
]);
const COMPOSED_LETTER = new RegExp(`[${[...KEYSTROKES.keys()].join('')}]`, 'g');

const foldLetter = letter =>
  letter
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u3099\u309a]/g, '')
    .replace(/[ァ-ヶ]/g, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA),
    )
    .replace(COMPOSED_LETTER, part => KEYSTROKES.get(part));

// Names share few letters, and normalize() is a slow native call in Hermes.
const foldedLetters = new Map();
const fold = text => {
  let folded = '';
  for (const letter of text) {
    if (!foldedLetters.has(letter)) {
      foldedLetters.set(letter, foldLetter(letter));
    }
    folded += foldedLetters.get(letter);
  }
  return folded.replace(/\s+/g, ' ').replace(LOOSE_SPACE, '$1');
};

// Devices are immutable, so each name is folded once and not at every keystroke.
const foldedNames = new WeakMap();
const foldedName = device => {
  if (!foldedNames.has(device)) {
    foldedNames.set(device, fold(device.name));
  }
  return foldedNames.get(device);
};

/** Does the first keystroke's work ahead of it. */
export const prepareFilter = devices => devices.forEach(foldedName);

export const filterByName = (devices, query) => {
  const holding = text =>
    devices.filter(device => foldedName(device).includes(text));
  const typed = fold(query);
  const found = holding(typed);
  // A romaji keyboard shows がr on the way to がれ.
  return found.length > 0
    ? found
    : holding(typed.replace(/([ぁ-ゖー])[a-z]{1,3}$/, '$1'));
};
