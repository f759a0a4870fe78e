import {
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withMainActivity,
  withPlugins,
} from 'expo/config-plugins';

const OPTIONAL_FEATURES = ['camera', 'camera.autofocus', 'microphone', 'screen.portrait'];

const UNLOCK_ORIENTATION_KOTLIN = `    if (resources.configuration.smallestScreenWidthDp >= 600) {
      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_FULL_USER
    }`;

/** The manifest has one orientation for every device, so a tablet unlocks it at launch. */
const withTabletRotation: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'unlock-tablet-orientation',
      src: mod.modResults.contents,
      newSrc: UNLOCK_ORIENTATION_KOTLIN,
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });

/** Google Play otherwise infers that these are required, and hides the app from some tablets. */
const withOptionalHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-feature'] = OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
    }));
    return mod;
  });

const withAndroidTabletSupport: ConfigPlugin = (config) =>
  withPlugins(config, [withTabletRotation, withOptionalHardware]);

export default withAndroidTabletSupport;
