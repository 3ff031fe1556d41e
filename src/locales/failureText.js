// A failure as one line, in the phone's language, that says what to do next.

/** `failures.<code>_<reason>` is used where there is one, else `failures.<code>`. */
export const failureText = (t, {code, reason, secondsLeft, port, since}) =>
  t([`failures.${code}`, 'failures.internal'], {
    context: secondsLeft > 0 ? 'timed' : reason,
    minutes: Math.ceil(secondsLeft / 60),
    port,
    since,
  });
