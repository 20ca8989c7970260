import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

/** Returns what undoes it. A screen that will not brighten still shows the card. */
function brighten(): () => void {
  const before = getBrightnessAsync().then(async (level) => {
    await setBrightnessAsync(1);
    return level;
  });
  before.catch(() => {});

  // Android overrides the brightness of the app's own window. iOS changes the phone's setting.
  const restore = Platform.OS === 'android' ? restoreSystemBrightnessAsync : setBrightnessAsync;
  return () => void before.then(restore).catch(() => {});
}

/** Keeps the screen awake and at its brightest while the component is mounted and the app in front. */
export function useBrightScreen(): void {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    let undo: (() => void) | undefined = brighten();
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        undo ??= brighten();
      } else {
        undo?.();
        undo = undefined;
      }
    });
    return () => {
      appState.remove();
      undo?.();
    };
  }, []);
}
