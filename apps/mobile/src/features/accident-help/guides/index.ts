import { useLanguage } from '../../../services/i18n';
import { en } from './en';
import { es } from './es';

export type { GuideName } from './guide';

export const useGuides = () => ({ en, es })[useLanguage()];
