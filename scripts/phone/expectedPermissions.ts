export const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE', // Offline detection
  'android.permission.ACCESS_WIFI_STATE', // Nearby share
  'android.permission.CAMERA', // QR scanning
  'android.permission.CHANGE_NETWORK_STATE', // Binding a socket to Wi-Fi that has no internet access
  'android.permission.FOREGROUND_SERVICE', // Read-aloud
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK', // Read-aloud
  'android.permission.INTERNET', // Downloads and nearby share
  'android.permission.MODIFY_AUDIO_SETTINGS', // Read-aloud
  'android.permission.POST_NOTIFICATIONS', // Reminders
  'android.permission.RECEIVE_BOOT_COMPLETED', // Rescheduling reminders
  'android.permission.VIBRATE', // Haptics
  'android.permission.WAKE_LOCK', // Playback with the screen off
];

export const IOS_USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription', // QR scanning
  'NSLocalNetworkUsageDescription', // Nearby share
  'NSPhotoLibraryUsageDescription', // Custom covers
];

export const IOS_BACKGROUND_MODES = ['audio'];

export const IOS_ENTITLEMENTS: string[] = [];
