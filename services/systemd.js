// Installs one of our commands as a systemd service, under a user of its own.
import {execFileSync, spawnSync} from 'node:child_process';
import {existsSync, writeFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {fileURLToPath} from 'node:url';
import {RecorderError} from '../src/core/RecorderError.js';

const PROGRAM = [
  process.execPath,
  fileURLToPath(new URL('../bin/dvr-viewer.js', import.meta.url)),
];
// systemd hands the folder to the service's user, so it must be nobody else's.
const STATE_FOLDER = /^\/var\/lib\/(dvr[\w.-]*)$/;
const HIDDEN_FROM_SERVICES = /^\/(home|root|tmp|var\/tmp|run\/user)\//;

/** Why no service can be installed for this folder; null if one can. */
export const whyNoService = dataDir => {
  const hidden = PROGRAM.find(path => HIDDEN_FROM_SERVICES.test(path));
  if (!existsSync('/run/systemd/system') || process.getuid() !== 0) {
    return 'Installing a service needs systemd, and root';
  }
  if (!STATE_FOLDER.test(resolve(dataDir))) {
    return 'A service needs a --data-dir such as /var/lib/dvr-link or /var/lib/dvr-server';
  }
  return hidden
    ? `A service cannot read ${hidden}: install Node and dvr-viewer system-wide`
    : null;
};

export const requireServiceSupport = dataDir => {
  const obstacle = whyNoService(dataDir);
  if (obstacle) {
    throw new RecorderError('badInput', obstacle);
  }
};

const quoted = word => JSON.stringify(String(word)).replace(/[%$]/g, '$&$&');

/** `files` are options, such as `key`, whose file only root may be able to read. */
const unitOf = ({
  name,
  description,
  args,
  dataDir,
  files = {},
  settings = [],
}) => {
  const command = [
    ...[...PROGRAM, ...args, '--data-dir', resolve(dataDir)].map(quoted),
    ...Object.keys(files).map(option => `--${option} %d/${option}`),
  ];
  return [
    '[Unit]',
    `Description=DVR Remote Viewer ${description}`,
    'Wants=network-online.target',
    'After=network-online.target',
    '',
    '[Service]',
    `ExecStart=${command.join(' ')}`,
    ...Object.entries(files).map(
      ([option, path]) =>
        `LoadCredential=${option}:${resolve(path).replaceAll('%', '%%')}`,
    ),
    ...settings,
    'Restart=always',
    'RestartSec=2',
    `User=${name}`,
    `StateDirectory=${STATE_FOLDER.exec(resolve(dataDir))[1]}`,
    'StateDirectoryMode=0700',
    'NoNewPrivileges=yes',
    'ProtectSystem=strict',
    'ProtectHome=yes',
    'PrivateTmp=yes',
    'PrivateDevices=yes',
    '',
    '[Install]',
    'WantedBy=multi-user.target',
    '',
  ].join('\n');
};

const run = (program, ...args) => {
  try {
    execFileSync(program, args, {stdio: 'pipe'});
  } catch (error) {
    throw new RecorderError('saveFailed', error.message.trim());
  }
};

/** Also starts it, or restarts it as it now is. */
export const installService = service => {
  const {name} = service;
  if (spawnSync('id', [name]).status !== 0) {
    run(
      '/usr/sbin/useradd',
      '--system',
      '--user-group',
      '--shell',
      '/usr/sbin/nologin',
      name,
    );
  }
  writeFileSync(`/etc/systemd/system/${name}.service`, unitOf(service));
  run('systemctl', 'daemon-reload');
  run('systemctl', 'enable', name);
  run('systemctl', 'restart', name);
};
