const KEY = 'app/open-session';

export const recallAfterReload = () => sessionStorage.getItem(KEY);

export function keepForReload(text: string | null): void {
  if (text === null) sessionStorage.removeItem(KEY);
  else sessionStorage.setItem(KEY, text);
}
