import { Linking, Platform } from 'react-native';

/** A phone has the whole app on disk already. */
export function keepAppForOffline(): void {}

export async function getNewVersion(): Promise<void> {
  await Linking.openURL(
    Platform.OS === 'ios' ? 'itms-apps://apps.apple.com' : 'https://play.google.com/store/apps',
  );
}
