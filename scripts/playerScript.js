// Bundles the script of the frame player's page, which a phone serves to its web view.
import {mkdir, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import {fileURLToPath} from 'node:url';
import {build} from 'vite';

const inProject = path => fileURLToPath(new URL(`../${path}`, import.meta.url));
const SCRIPT_PATH = inProject('dist/player/script.json');

export const buildPlayerScript = async () => {
  const entry = inProject('src/player/page.js');
  const [{output}] = await build({
    root: inProject(''),
    configFile: false,
    logLevel: 'error',
    build: {
      write: false,
      // The oldest web view must get as far as saying that it has no WebCodecs.
      target: ['ios15', 'chrome90'],
      lib: {entry, formats: ['iife'], name: 'framePlayer'},
    },
  });
  return output[0].code;
};

export const writePlayerScript = async () => {
  await mkdir(dirname(SCRIPT_PATH), {recursive: true});
  await writeFile(SCRIPT_PATH, JSON.stringify(await buildPlayerScript()));
};
