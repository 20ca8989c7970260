export const en = {
  channel: 'Claims and account updates',
  offer: 'Get a notification when there is news, without opening the app.',
  allow: 'Allow notifications',
  denied: 'Notifications are turned off for this app on your device.',
  openSettings: 'Open device settings',
};
