import { dateIn } from '@insurance/domain/dates';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onForeground(notify: () => void) {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

/** The day where the driver is. A card can stay open in the background past its last day. */
export const useToday = () => useSyncExternalStore(onForeground, () => dateIn());
