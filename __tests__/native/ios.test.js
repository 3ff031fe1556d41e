// The iOS project, as far as it can be checked without Xcode.
import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';
import {test} from 'node:test';
import plist from 'plist';
import xcode from 'xcode';
import {
  app,
  filesUnder,
  pathOf,
  project,
  read,
} from '../support/projectFiles.js';

const APP = `ios/${app.name}`;
const info = plist.parse(read(APP, 'Info.plist'));
const {objects} = xcode
  .project(pathOf(`${APP}.xcodeproj/project.pbxproj`))
  .parseSync().hash.project;

const all = kind => Object.values(objects[kind]).filter(object => object.isa);
const targetSettings = all('XCBuildConfiguration')
  .map(({buildSettings}) => buildSettings)
  .filter(settings => settings.INFOPLIST_FILE);
const bundled = all('PBXResourcesBuildPhase')[0].files.map(
  ({value}) => objects.PBXBuildFile[value].fileRef_comment,
);

test('every file that the Xcode project names exists', () => {
  const paths = all('PBXFileReference')
    .filter(file => file.sourceTree === '"<group>"')
    .map(file => file.path)
    .filter(path => !path.includes('Target Support Files'));
  assert.ok(paths.includes(`${app.name}/AppDelegate.swift`));
  assert.deepEqual(
    paths.filter(path => !existsSync(pathOf('ios', path))),
    [],
  );
});

test('it has the name, version, icon and fonts of the app', () => {
  assert.ok(
    read(APP, 'AppDelegate.swift').includes(`withModuleName: "${app.name}"`),
  );
  assert.equal(info.CFBundleDisplayName, app.displayName);
  assert.deepEqual(
    targetSettings.map(settings => settings.MARKETING_VERSION),
    [project.version, project.version],
  );
  const png = readFileSync(
    pathOf(APP, 'Images.xcassets/AppIcon.appiconset/icon.png'),
  );
  // The App Store wants 1024 by 1024, and colour type 2: no transparency.
  assert.deepEqual(
    [png.readUInt32BE(16), png.readUInt32BE(20), png[25]],
    [1024, 1024, 2],
  );
  const ownFonts = bundled.filter(name => name.endsWith('.ttf'));
  assert.deepEqual(ownFonts, ['Lato.ttf', 'Lato_bold.ttf']);
  assert.deepEqual(info.UIAppFonts, [...ownFonts, 'MaterialDesignIcons.ttf']);
});

test('it starts React Native in a scene, as Xcode 27 demands', () => {
  const {UISceneConfigurations} = info.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const [module, name] = scene.UISceneDelegateClassName.split('.');
  assert.equal(module, '$(PRODUCT_MODULE_NAME)');
  const delegate = read(APP, 'AppDelegate.swift')
    .split(/^class /m)
    .find(source => source.startsWith(`${name}: `));
  assert.match(
    delegate,
    /UIWindowSceneDelegate.*UIWindow\(windowScene:.*startReactNative/s,
  );
});

test('an iPhone may turn to landscape either way', () => {
  assert.deepEqual(info.UISupportedInterfaceOrientations, [
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
  ]);
});

test('it asks for the camera and the local network only, in three languages', () => {
  const keys = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(keys, [
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    // The share sheet's Save Image and Save Video need it. It lets the app read nothing.
    'NSPhotoLibraryAddUsageDescription',
  ]);
  assert.ok(bundled.includes('InfoPlist.strings'));
  const scripts = {en: /^[ -~]+$/, ko: /[가-힣]/, ja: /[ぁ-ん]/};
  assert.deepEqual(info.CFBundleLocalizations, Object.keys(scripts));
  for (const [language, script] of Object.entries(scripts)) {
    const strings = read(APP, `${language}.lproj/InfoPlist.strings`);
    assert.ok(all('PBXProject')[0].knownRegions.includes(language));
    for (const key of keys) {
      assert.match(strings.match(`"${key}" = "(.*)";`)[1], script);
    }
  }
  assert.equal(info.UIBackgroundModes, undefined);
  assert.match(read('ios/Podfile'), /^\$VCEnableLocation = false$/m);
});

test('a release allows cleartext to loopback only', () => {
  const allowed = {NSExceptionAllowsInsecureHTTPLoads: true};
  assert.deepEqual(info.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSExceptionDomains: {'127.0.0.1': allowed, localhost: allowed},
  });
});

test('its privacy manifest declares no tracking and no collected data', () => {
  const privacy = plist.parse(read(APP, 'PrivacyInfo.xcprivacy'));
  assert.ok(bundled.includes('PrivacyInfo.xcprivacy'));
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
});

test('it gives reasons for reading free space and the age of its own files', () => {
  const reasons = plist
    .parse(read(APP, 'PrivacyInfo.xcprivacy'))
    .NSPrivacyAccessedAPITypes.flatMap(
      type => type.NSPrivacyAccessedAPITypeReasons,
    );
  assert.ok(reasons.includes('E174.1') && reasons.includes('C617.1'));
});

test('the multicast entitlement is a switch that is off', () => {
  for (const settings of targetSettings) {
    assert.equal(settings.DVR_MULTICAST, 'NO');
    assert.equal(
      settings.CODE_SIGN_ENTITLEMENTS,
      '"$(DVR_ENTITLEMENTS_$(DVR_MULTICAST))"',
    );
    assert.deepEqual(plist.parse(read('ios', settings.DVR_ENTITLEMENTS_YES)), {
      'com.apple.developer.networking.multicast': true,
    });
  }
});

test('it holds no signing certificate or profile', () => {
  assert.deepEqual(
    filesUnder('ios').filter(file =>
      /\.(p8|p12|cer|mobileprovision)$/.test(file),
    ),
    [],
  );
});
