import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * expo-widgets always declares push notifications and Live Activities, and Hookrow uses neither.
 * List this before it: a file's mods run from the last plugin to the first.
 */
const withoutPush: ConfigPlugin = (config) =>
  withInfoPlist(
    withEntitlementsPlist(config, (mod) => {
      delete mod.modResults['aps-environment'];
      return mod;
    }),
    (mod) => {
      mod.modResults.NSSupportsLiveActivities = false;
      return mod;
    },
  );

export default withoutPush;
