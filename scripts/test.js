// `npm test`: installs what is missing, then runs ESLint, Prettier and every test.
import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {availableParallelism, tmpdir} from 'node:os';
import {join, sep} from 'node:path';
import {installPrograms} from './installPrograms.js';
import {installAndBuild, npm, ROOT, run} from './run.js';

// For a whole file, on two cores.
const TEST_TIMEOUT_MS = 900000;
const cores = availableParallelism();
const reports = mkdtempSync(join(tmpdir(), 'dvr-viewer-test-'));
const totals = {passed: 0, failed: 0, skipped: 0};

const testFiles = isWanted =>
  readdirSync(join(ROOT, '__tests__'), {recursive: true})
    .filter(path => path.endsWith('.test.js') && isWanted(path.split(sep)[0]))
    .sort()
    .map(path => join('__tests__', path));

const tool = (...args) => npm('exec', '--', ...args);

const nodeTests = (files, concurrency) => {
  const report = join(reports, 'node.tap');
  const isOk = run(process.execPath, [
    '--test',
    `--test-concurrency=${concurrency}`,
    `--test-timeout=${TEST_TIMEOUT_MS}`,
    ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
    ...['--test-reporter=tap', `--test-reporter-destination=${report}`],
    ...files,
  ]);
  const tap = readFileSync(report, 'utf8');
  const count = pattern => tap.match(pattern)?.length ?? 0;
  totals.passed += Number(/^# pass (\d+)/m.exec(tap)[1]);
  totals.failed += count(/^not ok /gm);
  totals.skipped += count(/^\s*ok .* # SKIP/gm);
  return isOk;
};

const screenTests = () => {
  const report = join(reports, 'jest.json');
  const isOk = tool(
    'jest',
    '--json',
    `--outputFile=${report}`,
    `--maxWorkers=${cores}`,
  );
  const result = JSON.parse(readFileSync(report, 'utf8'));
  totals.passed += result.numPassedTests;
  totals.failed += result.numFailedTests;
  totals.skipped += result.numPendingTests;
  return isOk;
};

const STEPS = {
  ESLint: () => tool('eslint', '--max-warnings=0', '--ext=.js,.jsx,.cjs', '.'),
  Prettier: () => tool('prettier', '--check', '--log-level=warn', '.'),
  // These play video in real time, which a starved process cannot.
  'Engine, servers and command line': () =>
    nodeTests(
      testFiles(area => !['app', 'browser'].includes(area)),
      cores + 1,
    ),
  'Screens as iOS and Android': screenTests,
  'The app in Chromium': () =>
    nodeTests(
      testFiles(area => area === 'browser'),
      Math.ceil(cores / 2),
    ),
};

installAndBuild();
installPrograms();

const failedSteps = Object.entries(STEPS)
  .filter(([name, step]) => {
    const startedAt = Date.now();
    const isOk = step();
    const seconds = Math.round((Date.now() - startedAt) / 1000);
    console.log(`\n== ${name}: ${isOk ? 'ok' : 'FAILED'} in ${seconds} s\n`);
    return !isOk;
  })
  .map(([name]) => name);
rmSync(reports, {recursive: true});

if (totals.skipped > 0 && process.env.CI === 'true') {
  failedSteps.push('no test may be skipped in CI');
}
if (failedSteps.length > 0) {
  console.log(`Failed: ${failedSteps.join('; ')}`);
  process.exitCode = 1;
}
console.log(
  `${totals.passed} passed, ${totals.failed} failed, ${totals.skipped} skipped`,
);
