const { AndroidConfig, withEntitlementsPlist } = require('expo/config-plugins');

// Gradle merges these from the manifests of expo-notifications and of its dependencies.
const UNUSED_PERMISSIONS = [
  // Restores scheduled notifications after a reboot.
  'android.permission.RECEIVE_BOOT_COMPLETED',
  // Firebase Cloud Messaging and the Play install referrer.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, which sets a count on the launcher icon.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/**
 * Removes what expo-notifications declares for remote push, scheduling and badges. It must precede
 * "expo-notifications" in app.json, because the mods of earlier plugins run last.
 */
module.exports = function withLocalNotificationsOnly(config) {
  const iosConfig = withEntitlementsPlist(config, removePushEntitlement);
  return AndroidConfig.Permissions.withBlockedPermissions(iosConfig, UNUSED_PERMISSIONS);
};
