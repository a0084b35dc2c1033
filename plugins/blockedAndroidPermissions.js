// The system photo and document pickers need no storage permission. WRITE_EXTERNAL_STORAGE is not blocked, because
// expo-image-picker refuses to open the camera without it before Android 10.
const TEMPLATE_PERMISSIONS = ['android.permission.READ_EXTERNAL_STORAGE', 'android.permission.SYSTEM_ALERT_WINDOW']

// expo-notifications links firebase-messaging and ShortcutBadger. The app uses neither push nor badges.
const PUSH_PERMISSIONS = ['com.google.android.c2dm.permission.RECEIVE']
const BADGE_PERMISSIONS = [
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
]

// expo-notifications depends on expo-application, which links the Play Install Referrer library.
const INSTALL_REFERRER_PERMISSIONS = ['com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE']

exports.BLOCKED_ANDROID_PERMISSIONS = [
  ...TEMPLATE_PERMISSIONS,
  ...PUSH_PERMISSIONS,
  ...BADGE_PERMISSIONS,
  ...INSTALL_REFERRER_PERMISSIONS,
]
