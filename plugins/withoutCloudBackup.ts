import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  XML,
} from 'expo/config-plugins';
import path from 'node:path';

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const EXCLUDE_ALL_DOMAINS = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  })),
};

const EXCLUDE_DOCUMENTS_SWIFT = `    if var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? documentsUrl.setResourceValues(resourceValues)
    }`;

/** From Android 12, `allowBackup: false` no longer prevents device-to-device transfer. */
const withExtractionRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const directory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await XML.writeXMLAsync({
        path: path.join(directory, `${RULES_RESOURCE_NAME}.xml`),
        xml: {
          'data-extraction-rules': {
            'cloud-backup': EXCLUDE_ALL_DOMAINS,
            'device-transfer': EXCLUDE_ALL_DOMAINS,
          },
        },
      });
      return mod;
    },
  ]);

const withExtractionRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return mod;
  });

const withAsyncStorageExcluded: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return mod;
  });

/** expo-file-system cannot set this attribute, so the app delegate sets it at each launch. */
const withDocumentsExcluded: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'exclude-documents-from-backup',
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS_SWIFT,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });

/** Keeps children's records, photos and recordings out of Google and iCloud backups. */
const withoutCloudBackup: ConfigPlugin = (config) =>
  withPlugins(config, [
    withExtractionRulesFile,
    withExtractionRulesAttribute,
    withAsyncStorageExcluded,
    withDocumentsExcluded,
  ]);

export default withoutCloudBackup;
