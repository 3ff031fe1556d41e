// Spectrum Huffman codebook 11 of ISO/IEC 14496-3: the code of each pair of
// magnitudes from 0 to 16, a row for each first magnitude.

export const ESCAPE = 16;

export const CODES = `
  000 006 019 03d 09c 0c6 1a7 390 3c2 3df 7e6 7f3 ffb 7ec ffa ffe 38e
  005 001 008 014 037 042 092 0af 191 1a5 1b5 39e 3c0 3a2 3cd 7d6 0ae
  017 007 009 018 039 040 08e 0a3 0b8 199 1ac 1c1 3b1 396 3be 3ca 09d
  03c 015 016 01a 03b 044 091 0a5 0be 196 1ae 1b9 3a1 391 3a5 3d5 094
  09a 036 038 03a 041 08c 09b 0b0 0c3 19e 1ab 1bc 39f 38f 3a9 3cf 093
  0bf 03e 03f 043 045 09e 0a7 0b9 194 1a2 1ba 1c3 3a6 3a7 3bb 3d4 09f
  1a0 08f 08d 090 098 0a6 0b6 0c4 19f 1af 1bf 399 3bf 3b4 3c9 3e7 0a8
  1b6 0ab 0a4 0aa 0b2 0c2 0c5 198 1a4 1b8 38c 3a4 3c4 3c6 3dd 3e8 0ad
  3af 192 0bd 0bc 18e 197 19a 1a3 1b1 38d 398 3b7 3d3 3d1 3db 7dd 0b4
  3de 1a9 19b 19c 1a1 1aa 1ad 1b3 38b 3b2 3b8 3ce 3e1 3e0 7d2 7e5 0b7
  7e3 1bb 1a8 1a6 1b0 1b2 1b7 39b 39a 3ba 3b5 3d6 7d7 3e4 7d8 7ea 0ba
  7e8 3a0 1bd 1b4 38a 1c4 392 3aa 3b0 3bc 3d7 7d4 7dc 7db 7d5 7f0 0c1
  7fb 3c8 3a3 395 39d 3ac 3ae 3c5 3d8 3e2 3e6 7e4 7e7 7e0 7e9 7f7 190
  7f2 393 1be 1c0 394 397 3ad 3c3 3c1 3d2 7da 7d9 7df 7eb 7f4 7fa 195
  7f8 3bd 39c 3ab 3a8 3b3 3b9 3d0 3e3 3e5 7e2 7de 7ed 7f1 7f9 7fc 193
  ffd 3dc 3b6 3c7 3cc 3cb 3d9 3da 7d3 7e1 7ee 7ef 7f5 7f6 ffc fff 19d
  1c2 0b5 0a1 096 097 095 099 0a0 0a2 0ac 0a9 0b1 0b3 0bb 0c0 18f 004`
  .trim()
  .split(/\s+/)
  .map(hex => parseInt(hex, 16));

// Longer codes are larger numbers. These are the first of 5 bits, 6 bits and so on.
const FIRST_OF_LENGTH = [0x4, 0x14, 0x36, 0x8c, 0x18e, 0x38a, 0x7d2, 0xffa];

export const CODE_LENGTHS = CODES.map(
  code => 4 + FIRST_OF_LENGTH.filter(first => code >= first).length,
);
