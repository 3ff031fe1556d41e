// Questions at a terminal. They go to standard error, which leaves the output to JSON.
import {createInterface} from 'node:readline/promises';

export const ask = async question => {
  const terminal = createInterface(process.stdin, process.stderr);
  const answer = await terminal
    .question(`${question} `)
    .finally(() => terminal.close());
  return answer.trim();
};

export const askYesOrNo = async (question, isYesByDefault = false) => {
  const answer = await ask(`${question} ${isYesByDefault ? '[Y/n]' : '[y/N]'}`);
  return answer === ''
    ? isYesByDefault
    : /^y(es)?$/i.test(answer.normalize('NFKC'));
};
