// LAPI's envelope, and the refusals that real replies show.
export class Refusal extends Error {
  constructor(ResponseCode, ResponseString, StatusCode, more) {
    super(ResponseString);
    Object.assign(this, {ResponseCode, ResponseString, StatusCode}, more);
  }
}

export const generalError = () => new Refusal(1, 'Common Error', 65535);
export const badArgument = () => new Refusal(2, 'Invalid Arguments', 60006);
export const notSupported = () => new Refusal(4, 'Not Supported', 0);
export const notAuthorized = (statusCode, more) =>
  new Refusal(3, 'Not Authorized', statusCode, more);

const SUCCESS = {ResponseCode: 0, ResponseString: 'Succeed', StatusCode: 0};

/** `outcome` is the data, or a `Refusal`. */
export const lapiReply = ({quirks}, {path}, outcome) => {
  const {status, headers, ...fields} =
    outcome instanceof Refusal
      ? {Data: {}, ...outcome}
      : {...SUCCESS, Data: outcome ?? null};
  const text = JSON.stringify({Response: {ResponseURL: path, ...fields}});
  const body = quirks.looseJson ? `${text.slice(0, -2)},\n}\n` : text;
  return {status, headers, type: 'application/json', body};
};
