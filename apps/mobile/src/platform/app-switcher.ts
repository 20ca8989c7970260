import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Android can blank its app switcher only by refusing screenshots too. */
export async function hideFromAppSwitcher(hidden: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    if (hidden) await ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR);
    else await ScreenCapture.disableAppSwitcherProtectionAsync();
  } else if (hidden) await ScreenCapture.preventScreenCaptureAsync();
  else await ScreenCapture.allowScreenCaptureAsync();
}
