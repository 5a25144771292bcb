const { withAndroidManifest } = require('expo/config-plugins');

/** The last API level that needs each. Coarse location has none. */
const LAST_LEVEL = {
  ACCESS_COARSE_LOCATION: undefined,
  // For a Bluetooth scan, up to Android 11.
  ACCESS_FINE_LOCATION: 30,
  BLUETOOTH: 30,
  BLUETOOTH_ADMIN: 30,
  // Up to Android 9, expo-image-picker refuses to open the camera without it.
  WRITE_EXTERNAL_STORAGE: 28,
};

/** Google Play infers these from the permissions, and would hide the app from devices that lack one. */
const OPTIONAL_HARDWARE = ['camera', 'camera.autofocus', 'bluetooth', 'location'];

const named = (name, attributes) => ({ $: { 'android:name': name, ...attributes } });

function replace(manifest, tag, elements) {
  const names = elements.map(({ $ }) => $['android:name']);
  const others = (manifest[tag] ?? []).filter(({ $ }) => !names.includes($['android:name']));
  manifest[tag] = [...others, ...elements];
}

/** List it first among the plugins, which makes it run last. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    replace(
      manifest,
      'uses-permission',
      Object.entries(LAST_LEVEL).map(([name, level]) =>
        named(`android.permission.${name}`, {
          ...(level && { 'android:maxSdkVersion': String(level) }),
          'tools:node': 'replace',
        }),
      ),
    );
    // The Bluetooth libraries declare location a second time in this form. Google Play refuses an upload
    // that declares one permission with two limits.
    replace(
      manifest,
      'uses-permission-sdk-23',
      ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'].map((name) =>
        named(`android.permission.${name}`, { 'tools:node': 'remove' }),
      ),
    );
    replace(
      manifest,
      'uses-feature',
      OPTIONAL_HARDWARE.map((name) => named(`android.hardware.${name}`, { 'android:required': 'false' })),
    );
    return mod;
  });
