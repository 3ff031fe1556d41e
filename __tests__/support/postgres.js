// A real PostgreSQL of its own for a test or a benchmark, on a private socket.
import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, readdirSync} from 'node:fs';
import {chown, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {promisify} from 'node:util';
import pg from 'pg';
import {findProgram} from '../../scripts/findProgram.js';
import {until} from './until.js';

// Debian keeps the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';
const NOBODY = 65534;

const initdb =
  findProgram('initdb') ??
  (existsSync(DEBIAN) ? readdirSync(DEBIAN) : [])
    .map(version => join(DEBIAN, version, 'bin/initdb'))
    .find(existsSync);

export const skipWithoutPostgres = !initdb && 'install postgresql';

/** Gives `{createDatabase() -> url, query(sql), close()}`. */
export const startPostgres = async () => {
  const folder = await mkdtemp(join(tmpdir(), 'postgres-'));
  const options = {cwd: folder};
  // PostgreSQL refuses to run as root.
  if (process.getuid() === 0) {
    await chown(folder, NOBODY, NOBODY);
    Object.assign(options, {uid: NOBODY, gid: NOBODY});
  }
  await promisify(execFile)(
    initdb,
    [
      '-D',
      'data',
      '--username=test',
      '--auth=trust',
      '--encoding=UTF8',
      '--no-locale',
      '--no-sync',
    ],
    options,
  );
  const server = spawn(
    join(dirname(initdb), 'postgres'),
    ['-D', 'data', '-k', folder, '-c', 'listen_addresses='],
    {...options, stdio: 'ignore'},
  );
  const exited = once(server, 'exit');
  const urlOf = name => `postgres://test@/${name}?host=${folder}`;

  const query = async sql => {
    const client = new pg.Client(urlOf('postgres'));
    await client.connect();
    return client.query(sql).finally(() => client.end());
  };
  await until(() => query('select 1').catch(() => false));

  let count = 0;
  return {
    query,
    createDatabase: async () => {
      const name = `book${++count}`;
      await query(`create database ${name}`);
      return urlOf(name);
    },
    close: async () => {
      server.kill('SIGQUIT');
      await exited;
      await rm(folder, {recursive: true, force: true, maxRetries: 5});
    },
  };
};
