import { AndroidConfig, type ConfigPlugin, withGradleProperties } from 'expo/config-plugins';

export const ASYNC_STORAGE_DATABASE_SIZE_MB = 256;

/** Raises Android's limit on the AsyncStorage database, which is 6 MB by default. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_DATABASE_SIZE_MB),
    );
    return mod;
  });

export default withAsyncStorageSize;
