// Secrets come from the environment or a prompt, where other users cannot list them.
import {RecorderError} from '../../src/core/RecorderError.js';

export const readPassword = async (message = 'Password:') => {
  if (process.env.DVR_PASSWORD !== undefined) {
    return process.env.DVR_PASSWORD;
  }
  if (!process.stdin.isTTY) {
    throw new RecorderError('passwordNeeded', 'Set DVR_PASSWORD');
  }
  const {default: prompt} = await import('@inquirer/password');
  return prompt({message}, {output: process.stderr});
};

export const readSecret = name => {
  if (!process.env[name]) {
    throw new RecorderError('badInput', `Set ${name}`);
  }
  return process.env[name];
};
