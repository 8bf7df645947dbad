import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Raises AsyncStorage's limit on Android from 6 MB, past which a count could not be saved. */
const withStorageSize: ConfigPlugin<{ megabytes: number }> = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return mod;
  });

export default withStorageSize;
