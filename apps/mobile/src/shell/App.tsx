import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { declareLanguage } from '../platform/locale';
import { keepQueriesFresh } from '../services/cache';
import { useLanguage } from '../services/i18n';
import { watchOnline } from '../services/online';
import { IdleLock } from './IdleLock';
import { Navigator } from './Navigator';
import { Providers } from './Providers';

export function App() {
  const language = useLanguage();
  useEffect(() => declareLanguage(language), [language]);
  useEffect(() => watchOnline(), []);
  useEffect(() => keepQueriesFresh(), []);

  return (
    <Providers>
      <StatusBar style="light" />
      <IdleLock>
        <Navigator />
      </IdleLock>
    </Providers>
  );
}
