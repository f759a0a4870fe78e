import { type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';
import path from 'node:path';

const NETWORK_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE'];

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': NETWORK_PERMISSIONS.map((name) => ({
      $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
    })),
  },
};

/** Removes network access from Android release builds only: a debug build needs it for Metro. */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: path.join(mod.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        xml: RELEASE_MANIFEST,
      });
      return mod;
    },
  ]);

export default withOfflineRelease;
