import type { Language } from '@insurance/domain/language';
import { Languages } from 'lucide-react';
import { Status } from './Status';

export function LanguageMark({ language }: { language: Language }) {
  if (language === 'en') return null;
  return (
    <Status tone="info" icon={Languages}>
      Reads Spanish
    </Status>
  );
}

/** For a field whose words reach the customer as they are typed. */
export function withLanguage(description: string, language: Language) {
  return language === 'es'
    ? `${description} Write in Spanish: it is not translated.`.trim()
    : description;
}
