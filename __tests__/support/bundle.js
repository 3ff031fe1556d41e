// One module and all that it imports as a script, which names its exports `entry`.
import {fileURLToPath} from 'node:url';
import {build} from 'vite';

export const PROJECT = fileURLToPath(new URL('../..', import.meta.url));

/** `resolve` is Vite's option of that name. */
export const bundle = async (entryUrl, resolve) => {
  const [{output}] = await build({
    root: PROJECT,
    configFile: false,
    logLevel: 'error',
    define: {'process.env.NODE_ENV': '"production"', global: 'globalThis'},
    resolve,
    build: {
      write: false,
      minify: false,
      lib: {entry: fileURLToPath(entryUrl), formats: ['iife'], name: 'entry'},
    },
  });
  return output[0].code;
};

/** The bundle's exports. It is a fresh copy each time, with its own module state. */
export const importBundled = async (entryUrl, resolve) => {
  const script = `${await bundle(entryUrl, resolve)}; export default entry;`;
  const url = `data:text/javascript;base64,${Buffer.from(script).toString('base64')}`;
  return (await import(`${url}#${Math.random()}`)).default;
};
