export { useFormat } from './format';
export {
  chooseLanguage,
  currentLanguage,
  onLanguageChange,
  useChosenLanguage,
  useLanguage,
} from './language';
export { defineStrings } from './strings';
