/** Permissions that the template or a library merges into the manifest and the app never uses. */
module.exports = [
  // Expo's project template and expo-file-system
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // expo-sensors, for its pedometer
  "android.permission.ACTIVITY_RECOGNITION",
  // expo-notifications and WorkManager, to restore scheduled work after a restart. expo-task-manager
  // needs it only to schedule a job, and quick actions execute their task directly.
  "android.permission.RECEIVE_BOOT_COMPLETED",
  // Firebase Messaging, through expo-notifications
  "com.google.android.c2dm.permission.RECEIVE",
  // Play Install Referrer, through expo-application
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // ShortcutBadger, through expo-notifications
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];
