// Every colour in the app, by role. LOOK.md says where each is used.

const FIXED = {
  button: '#be0069',
  onButton: '#ffffff',
  dangerButton: '#c62828',
  backdrop: 'rgba(0,0,0,0.4)',
  video: '#000000',
  overVideo: 'rgba(36,32,32,0.75)',
  onVideo: '#ffffff',
};

export const LIGHT = {
  ...FIXED,
  accent: '#be0069',
  onAccent: '#ffffff',
  accentTint: '#fde8ef',
  background: '#f0f4f8',
  card: '#ffffff',
  sheet: '#ffffff',
  input: '#f7f7f7',
  inputBorder: '#8a8d93',
  divider: '#dfe2e6',
  text: '#333333',
  secondaryText: '#62666d',
  error: '#c62828',
  success: '#1b7a3d',
  warning: '#8a5a00',
};

export const DARK = {
  ...FIXED,
  accent: '#ff7fa0',
  onAccent: '#3a0014',
  accentTint: '#45202c',
  background: '#0f0f0f',
  card: '#212121',
  sheet: '#353535',
  input: '#272727',
  inputBorder: '#858585',
  divider: '#3f3f3f',
  text: '#f5f5f5',
  secondaryText: '#b5b5b5',
  error: '#ff8a80',
  success: '#5fd38a',
  warning: '#ffc14d',
};
