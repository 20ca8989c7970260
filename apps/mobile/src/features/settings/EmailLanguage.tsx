import { unwrap } from '@insurance/api-client';
import { useEffect } from 'react';
import { api } from '../../services/api';
import { useLanguage } from '../../services/i18n';
import { useOnline } from '../../services/online';
import { useAccount } from '../../services/session';

/** What the API has been told since the account signed in, when it had another language. */
const told = new WeakMap<object, string>();

/** Has the insurer write in the language that the app is read in. */
export function EmailLanguage() {
  const account = useAccount();
  const language = useLanguage();
  const online = useOnline();

  useEffect(() => {
    if (!account || !online || (told.get(account) ?? account.language) === language) return;
    unwrap(api.PATCH('/me', { body: { language } })).then(
      () => told.set(account, language),
      // The next connection or sign-in tries again.
      () => {},
    );
  }, [account, language, online]);

  return null;
}
