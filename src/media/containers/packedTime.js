// The local time in 32 bits, as Dahua's and Xiongmai's frame headers carry it.

export const readPackedTime = bits => ({
  year: 2000 + (bits >>> 26),
  month: (bits >>> 22) & 15,
  day: (bits >>> 17) & 31,
  hour: (bits >>> 12) & 31,
  minute: (bits >>> 6) & 63,
  second: bits & 63,
});
