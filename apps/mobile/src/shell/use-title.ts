import { changeKindNames, changeKinds } from '@insurance/domain/change';
import { placeKinds } from '@insurance/domain/place';
import { useInsurer } from '../services/deployment';
import { useLanguage } from '../services/i18n';
import type { RouteName } from '../services/navigation';
import { useT } from './strings';

export interface Titled {
  name: string;
  params?: object;
}

/** Titles come from the address alone, since the header is drawn before its screen has run. */
export function useTitleOf() {
  const t = useT();
  const language = useLanguage();
  const insurer = useInsurer();

  return ({ name, params }: Titled): string => {
    const asked = params && 'kind' in params && params.kind;
    const place = placeKinds.find((kind) => kind === asked);
    const change = changeKinds.find((kind) => kind === asked);
    if (name === 'Home') return insurer.name;
    if (name === 'Finder' && place) return t(`finders.${place}`);
    if (name === 'NewChange' && change) return changeKindNames[change][language];
    return t(`titles.${name as Exclude<RouteName, 'Home'>}`);
  };
}
