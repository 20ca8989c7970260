export { useFormat } from './format';
export { chooseLanguage, currentLanguage, useChosenLanguage, useLanguage } from './language';
export { defineStrings } from './strings';
