import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useInsurer } from '../services/deployment';
import { ThemeProvider } from '../ui';

export function Providers({ children }: { children: ReactNode }) {
  const { colors } = useInsurer();
  return (
    <SafeAreaProvider>
      <ThemeProvider colors={colors}>{children}</ThemeProvider>
    </SafeAreaProvider>
  );
}
