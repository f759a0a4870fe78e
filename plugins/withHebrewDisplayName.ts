import {
  AndroidConfig,
  type ConfigPlugin,
  withInfoPlist,
  withStringsXml,
} from 'expo/config-plugins';

/** Unpointed, because launchers clip vowel points. */
const DISPLAY_NAME = 'צלילי';

/** Sets the launcher label for every device language; `name` stays ASCII for the native projects. */
const withHebrewDisplayName: ConfigPlugin = (config) => {
  const iosConfig = withInfoPlist(config, (mod) => {
    mod.modResults.CFBundleDisplayName = DISPLAY_NAME;
    return mod;
  });
  return withStringsXml(iosConfig, (mod) => {
    const item = AndroidConfig.Resources.buildResourceItem({
      name: 'app_name',
      value: DISPLAY_NAME,
    });
    mod.modResults = AndroidConfig.Strings.setStringItem([item], mod.modResults);
    return mod;
  });
};

export default withHebrewDisplayName;
