import { defineStrings } from '../../services/i18n';
import { en } from './locales/en';
import { es } from './locales/es';

export const { useT, translate } = defineStrings('payments', { en, es });
