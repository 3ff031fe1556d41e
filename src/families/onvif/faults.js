// What a SOAP fault means.
import {RecorderError} from '../../core/RecorderError.js';
import {isDeclined} from '../../core/failures.js';
import {textOf} from '../../net/xml.js';

const FAULT_CODES = [
  [/NotSupported|NotImplemented|NoSuchService|Filter|Topic/, 'unsupported'],
  [/OperationProhibited/, 'forbidden'],
  [/NoRecording/, 'noRecording'],
  [/ResourceProblem|TooMany|OutofMemory/, 'busy'],
  [/NoProfile|NoSource|NoVideoSource|IncompleteConfiguration/, 'noSignal'],
  // A search or a subscription that has run out.
  [/InvalidToken|ResourceUnknown/, 'badReply'],
];
const NOT_AUTHORIZED =
  /Not ?Authori[sz]ed|Unauthori[sz]ed|FailedAuthentication|InvalidSecurity|MessageExpired|time check failed/i;

const innermostCode = code =>
  code?.Subcode ? innermostCode(code.Subcode) : textOf(code?.Value);

export const readFault = fault => {
  const side = textOf(fault.Code?.Value ?? fault.faultcode) ?? 'Fault';
  const reason = textOf(fault.Reason?.Text ?? fault.faultstring) ?? '';
  const name = /\w{0,64}$/.exec(
    (innermostCode(fault.Code) ?? side).slice(-64),
  )[0];
  const notAuthorized = NOT_AUTHORIZED.test(`${name} ${reason}`);
  return {
    name,
    notAuthorized,
    locked: notAuthorized && /\blocked\b/i.test(reason),
    blamesAction: /action\]? cannot be processed/i.test(reason),
    // SOAP blames the sender for a request that will never do.
    isLasting:
      /Sender|Client/.test(side) || /not (implemented|supported)/i.test(reason),
  };
};

export const faultError = ({name, isLasting}, asked) =>
  new RecorderError(
    FAULT_CODES.find(([pattern]) => pattern.test(name))?.[1] ??
      (isLasting ? 'unsupported' : 'badReply'),
    `The recorder refused ${asked} (${name})`,
    {fault: name, asked, got: `fault ${name}`},
  );

/** For `catch`: where the device answers, but not usefully, `otherWay` asks for the same thing. */
export const orInstead = otherWay => error => {
  const isAnswer =
    isDeclined(error) || error.code === 'badReply' || error.details?.fault;
  if (!isAnswer) {
    throw error;
  }
  return otherWay(error);
};
