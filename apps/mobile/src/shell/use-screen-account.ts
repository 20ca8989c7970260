import { useState } from 'react';
import type { Access } from '../services/navigation';
import { useSession } from '../services/session';

/** Whose data a screen holds, and whether Sign In must cover it. */
export function useScreenAccount(access: Access) {
  const { status, account } = useSession();
  const [shownTo, setShownTo] = useState<string>();
  if (access === 'public') return { account: null, covered: false };

  if (status === 'open' && shownTo !== account.id) setShownTo(account.id);
  if (status === 'open') return { account, covered: false };
  if (status === 'locked' && shownTo === account.id) return { account, covered: true };
  return { account: null, covered: access === 'account' };
}
