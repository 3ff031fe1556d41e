// The 16-bit sample that each G.711 byte stands for (ITU-T G.711).

const MU_LAW_BIAS = 0x84;

const expandMuLaw = byte => {
  const code = ~byte;
  const biased = (((code & 0x0f) << 3) + MU_LAW_BIAS) << ((code >> 4) & 7);
  return code & 0x80 ? MU_LAW_BIAS - biased : biased - MU_LAW_BIAS;
};

const expandALaw = byte => {
  const code = byte ^ 0x55;
  const segment = (code >> 4) & 7;
  const step = ((code & 0x0f) << 4) + 8;
  const magnitude = segment === 0 ? step : (step + 0x100) << (segment - 1);
  return code & 0x80 ? magnitude : -magnitude;
};

const tableOf = expand =>
  Int16Array.from({length: 256}, (_, byte) => expand(byte));

export const G711_SAMPLES = {
  pcmu: tableOf(expandMuLaw),
  pcma: tableOf(expandALaw),
};
