// A recorder's refusal of a login, kept on the device. It names the password
// that was refused, so it lapses when another is saved.

export const refusalBy = ({code}, {passwordRef}) => ({code, passwordRef});

/** The failure's code if the device's last login was refused; else null. */
export const refusalOf = ({refusal, passwordRef}) =>
  refusal && refusal.passwordRef === passwordRef ? refusal.code : null;
