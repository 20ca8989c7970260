import { useMemo, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useInsurer } from '../services/deployment';
import { describeError } from '../services/errors';
import { defineStrings, useLanguage } from '../services/i18n';
import { ThemeProvider, uiEnglish, uiSpanish, WordingContext } from '../ui';

const { useT } = defineStrings('ui', { en: uiEnglish, es: uiSpanish });

export function Providers({ children }: { children: ReactNode }) {
  const t = useT();
  const language = useLanguage();
  const { colors } = useInsurer();
  const wording = useMemo(
    () => ({ t, language, describeError: (error: unknown) => describeError(error, language) }),
    [t, language],
  );

  return (
    <SafeAreaProvider>
      <WordingContext value={wording}>
        <ThemeProvider colors={colors}>{children}</ThemeProvider>
      </WordingContext>
    </SafeAreaProvider>
  );
}
