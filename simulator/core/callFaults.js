// Quirks that single out web calls by a part of their address.

const names = (parts, {target}) => parts?.some(part => target.includes(part));

/** What answers in place of the call, if anything. `replies` are the family's `{unsupported, forbidden}`. */
export const faultOf = ({quirks}, request, replies) => {
  const [, status] =
    Object.entries(quirks.failingCalls ?? {}).find(([part]) =>
      names([part], request),
    ) ?? [];
  if (status) {
    return status === 'silent' ? new Promise(() => {}) : {status};
  }
  if (names(quirks.forbiddenCalls, request)) {
    return replies.forbidden;
  }
  return names(quirks.unsupportedCalls, request) ? replies.unsupported : null;
};
