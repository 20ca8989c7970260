export { useFormat } from './format';
export { chooseLanguage, currentLanguage, useChosenLanguage, useLanguage } from './language';
export { defineStrings, type Translate } from './strings';
