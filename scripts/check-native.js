/** The phone builds, as far as they go without a platform SDK: Hermes bytecode and the generated manifests. */
import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { appFolder, expo, root } from './run.js';

/** Each is declared once: Google Play refuses a permission with two limits. */
const ANDROID_PERMISSIONS = [
  'INTERNET',
  'ACCESS_NETWORK_STATE', // to sync on reconnecting
  'ACCESS_COARSE_LOCATION', // pollen
  'CAMERA', // photos and pack codes
  'WRITE_EXTERNAL_STORAGE up to API 28', // the image picker's camera
  'ACCESS_FINE_LOCATION up to API 30', // a Bluetooth scan
  'BLUETOOTH up to API 30',
  'BLUETOOTH_ADMIN up to API 30',
  'BLUETOOTH_SCAN',
  'BLUETOOTH_CONNECT',
  'POST_NOTIFICATIONS',
  'SCHEDULE_EXACT_ALARM', // reminders on the minute
  'VIBRATE',
  'RECEIVE_BOOT_COMPLETED', // reminders outlive a restart
]
  .map((name) => `android.permission.${name}`)
  .concat('com.android.vending.BILLING');
/** @type {string[]} */
const IOS_USAGE_TEXTS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription', // never asked for, but expo-location links Core Motion
];
/** Asked for by the development client, whose build phase removes it from release builds. */
const IOS_DEVELOPMENT_ONLY = ['NSLocalNetworkUsageDescription'];

const HERMES_MAGIC = 'c61fbc03c103191f';

function checkBytecode() {
  const folder = mkdtempSync(join(tmpdir(), 'asthma-diary-native-'));
  expo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder]);
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
  for (const platform of ['ios', 'android']) {
    const bundle = readFileSync(join(folder, fileMetadata[platform].bundle));
    assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC, `the ${platform} bundle is not Hermes bytecode`);
    assert(bundle.includes('vitalograph-4000'), `the ${platform} bundle lacks the drivers`);
    assert(!bundle.includes('sandbox-store-purchase'), `the ${platform} bundle holds the sandbox store`);
    assert(!bundle.includes('Sim Spirometer'), `the ${platform} bundle holds the simulated devices`);
  }
  rmSync(folder, { recursive: true });
}

/** @param {string} manifest */
const permissionsIn = (manifest) =>
  [
    ...manifest.replace(/<!--.*?-->/gs, '').matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g),
  ].map(([tag, name]) => ({
    name,
    // Gradle merges elements that have the same tag and name.
    key: `${tag.split(/\s/)[0]} ${name}`,
    limit: tag.match(/android:maxSdkVersion="(\d+)"/)?.[1],
    removed: tag.includes('tools:node="remove"'),
  }));

/** Gradle merges these into the app's manifest. */
function libraryManifests() {
  const { packages } = JSON.parse(readFileSync(join(root, 'package-lock.json'), 'utf8'));
  return Object.keys(packages)
    .map((path) => join(root, path, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
}

function checkAndroid() {
  const manifest = readFileSync(join(appFolder, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  const own = permissionsIn(manifest);
  const fromLibraries = libraryManifests().flatMap((path) => permissionsIn(readFileSync(path, 'utf8')));
  const merged = new Map([...fromLibraries, ...own].map((permission) => [permission.key, permission]));
  const asked = [...merged.values()]
    .filter(({ removed }) => !removed)
    .map(({ name, limit }) => (limit ? `${name} up to API ${limit}` : name));
  assert.deepEqual(asked.sort(), [...ANDROID_PERMISSIONS].sort());
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(readFileSync(join(appFolder, 'android/gradle.properties'), 'utf8'), /useSQLCipher=true/);
}

function checkIos() {
  const ios = join(appFolder, 'ios');
  const target = join(
    ios,
    String(readdirSync(ios).find((name) => existsSync(join(ios, name, 'Info.plist')))),
  );
  const info = readFileSync(join(target, 'Info.plist'), 'utf8');
  assert.match(info, /UIApplicationSceneManifest/);
  const texts = info.match(/NS\w+UsageDescription/g) ?? [];
  assert.deepEqual(
    texts.filter((key) => !IOS_DEVELOPMENT_ONLY.includes(key)).sort(),
    [...IOS_USAGE_TEXTS].sort(),
  );
  for (const language of ['en', 'de']) {
    const translated = readFileSync(join(target, `Supporting/${language}.lproj/InfoPlist.strings`), 'utf8');
    assert.deepEqual(translated.match(/NS\w+UsageDescription/g)?.sort(), [...IOS_USAGE_TEXTS].sort());
  }
  assert.match(
    readFileSync(join(target, 'PrivacyInfo.xcprivacy'), 'utf8'),
    /NSPrivacyCollectedDataTypeHealth/,
  );
  assert.match(readFileSync(join(target, 'AppDelegate.swift'), 'utf8'), /isExcludedFromBackup = true/);
  assert.match(readFileSync(join(ios, 'Podfile.properties.json'), 'utf8'), /useSQLCipher": "true"/);
}

function checkManifests() {
  const generated = ['ios', 'android'].map((name) => join(appFolder, name));
  const ours = generated.filter((folder) => !existsSync(folder));
  // Prebuild adds scripts to the package file.
  const packageFile = join(appFolder, 'package.json');
  const packageText = readFileSync(packageFile);
  try {
    expo(['prebuild', '--no-install']);
    checkAndroid();
    checkIos();
  } finally {
    writeFileSync(packageFile, packageText);
    for (const folder of ours) rmSync(folder, { recursive: true, force: true });
  }
}

checkManifests();
checkBytecode();
console.log('The iOS and Android bundles compile, and the manifests ask for the listed permissions only.');
