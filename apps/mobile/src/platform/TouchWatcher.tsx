import type { ReactNode } from 'react';
import { View } from 'react-native';

export interface TouchWatcherProps {
  onTouch: () => void;
  children: ReactNode;
}

export function TouchWatcher({ onTouch, children }: TouchWatcherProps) {
  // The keyboard's touches never reach the app, but a field's change bubbles up like one.
  const typing = { onChange: onTouch };
  return (
    <View style={{ flex: 1 }} onTouchStart={onTouch} {...typing}>
      {children}
    </View>
  );
}
