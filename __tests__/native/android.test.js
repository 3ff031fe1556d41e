// The Android project, as far as it can be checked without the SDK.
import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {test} from 'node:test';
import {XMLParser} from 'fast-xml-parser';
import {
  app,
  filesUnder,
  pathOf,
  project,
  read,
} from '../support/projectFiles.js';

const MAIN = 'android/app/src/main';
// Names that start with abc_ are AppCompat's.
const OWN_RESOURCE = /[">]@(\w+)\/(?!abc_)(\w+)/g;
const LISTS = ['uses-permission', 'service', 'receiver', 'exclude', 'domain'];

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name, path, isLeaf, isAttribute) =>
    !isAttribute && LISTS.includes(name),
});
const parse = file => parser.parse(read(file), true);
const resource = reference => parse(`${MAIN}/res/${reference.slice(1)}.xml`);

const {manifest} = parse(`${MAIN}/AndroidManifest.xml`);
const {application} = manifest;
const names = elements => elements.map(({name}) => name);
const removed = elements => names(elements.filter(e => e.node === 'remove'));

test('every XML file is well formed, and every resource it names exists', () => {
  const files = filesUnder('android').filter(file => file.endsWith('.xml'));
  const values = files
    .filter(file => file.includes('/values/'))
    .map(f => read(f));
  for (const file of files) {
    parse(file);
    for (const [, kind, name] of read(file).matchAll(OWN_RESOURCE)) {
      assert.ok(
        files.some(other => other.match(`/${kind}[-\\w]*/${name}.xml`)) ||
          values.some(text => text.includes(`<${kind} name="${name}"`)),
        `${file} names @${kind}/${name}`,
      );
    }
  }
});

test('it has the name, icon and fonts of the app, and may rotate', () => {
  const activity = read(MAIN, 'java/com/dvrremoteviewer/MainActivity.kt');
  assert.ok(activity.includes(`"${app.name}"`));
  assert.match(activity, /fragmentFactory = RNScreensFragmentFactory/);
  assert.equal(
    resource('@values/strings').resources.string['#text'],
    app.displayName,
  );
  assert.equal(
    resource('@drawable/ic_launcher_foreground').vector.group.path.pathData,
    parse('assets/images/icon.svg').svg.path.d,
  );
  assert.match(
    read('android/app/build.gradle'),
    /from "..\/..\/assets\/fonts"/,
  );
  // React Native finds a family's bold file by this suffix.
  assert.ok(existsSync(pathOf('assets/fonts/Lato_bold.ttf')));
  assert.equal(application.activity.screenOrientation, undefined);
  assert.match(application.activity.configChanges, /orientation.*screenSize/);
  assert.match(read('android/gradle.properties'), /^edgeToEdgeEnabled=true$/m);
});

test("with the libraries' manifests merged, it asks for these permissions alone", () => {
  const fromLibraries = Object.keys({
    ...project.dependencies,
    ...project.devDependencies,
  })
    .map(name => `node_modules/${name}/android/src/main`)
    .filter(folder => existsSync(pathOf(folder)))
    .flatMap(filesUnder)
    .filter(file => /AndroidManifest\w*\.xml$/.test(file))
    .flatMap(file => parse(file).manifest['uses-permission'] ?? []);
  const own = manifest['uses-permission'];
  assert.ok(names(fromLibraries).includes('android.permission.USE_BIOMETRIC'));
  assert.deepEqual(
    [...new Set(names([...own, ...fromLibraries]))]
      .filter(name => !removed(own).includes(name))
      .map(name => name.replace('android.permission.', ''))
      .sort(),
    [
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'CHANGE_WIFI_MULTICAST_STATE',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ],
  );
});

test('a release allows cleartext to loopback only', () => {
  const policy = resource(application.networkSecurityConfig)[
    'network-security-config'
  ];
  assert.equal(application.usesCleartextTraffic, undefined);
  assert.deepEqual(policy['base-config'], {cleartextTrafficPermitted: 'false'});
  assert.deepEqual(
    policy['domain-config'].domain.map(domain => domain['#text']),
    ['127.0.0.1', 'localhost'],
  );
});

test("the keychain's file is in no backup and no transfer", () => {
  const [, store] = read(
    'node_modules/react-native-keychain/android/src/main/java/com/oblador/keychain/PrefsStorageBase.kt',
  ).match(/KEYCHAIN_DATA = "(\w+)"/);
  const rules = resource(application.dataExtractionRules)[
    'data-extraction-rules'
  ];
  assert.equal(application.allowBackup, 'false');
  for (const {exclude} of [
    resource(application.fullBackupContent)['full-backup-content'],
    rules['cloud-backup'],
    rules['device-transfer'],
  ]) {
    assert.deepEqual(exclude, [
      {domain: 'file', path: `datastore/${store}.preferences_pb`},
    ]);
  }
});

test("ML Kit's model is bundled, and nothing is left to send usage reports", () => {
  assert.match(
    read('android/gradle.properties'),
    /^VisionCamera_enableCodeScanner=true$/m,
  );
  assert.deepEqual(
    removed([...application.service, ...application.receiver])
      .filter(name => name.startsWith('com.google.android.datatransport.'))
      .map(name => name.split('.').pop()),
    [
      'TransportBackendDiscovery',
      'JobInfoSchedulerService',
      'AlarmManagerSchedulerBroadcastReceiver',
    ],
  );
  assert.match(
    read('android/app/build.gradle'),
    /exclude group: "com.android.installreferrer"/,
  );
});

test('camera stills are kept out of the image cache on disk', () => {
  const source = read(
    'android/app/src/main/java/com/dvrremoteviewer/MainApplication.kt',
  );
  const [, config] = source.match(/val (\w+) = .*setDiskCacheEnabled\(false\)/);
  assert.ok(source.includes(`PackageList(this, MainPackageConfig(${config}))`));
});

test('it holds no signing key and no signing password', () => {
  assert.deepEqual(
    filesUnder('android').filter(file => /\.(keystore|jks|p12)$/.test(file)),
    [],
  );
  assert.doesNotMatch(read('android/app/build.gradle'), /Password\s+['"]/);
  assert.doesNotMatch(read('android/gradle.properties'), /password/i);
});
