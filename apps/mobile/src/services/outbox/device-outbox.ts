import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { readPhoto, removePhoto } from '../../platform/photo-files';
import { apiAs } from '../api';
import { defineStrings } from '../i18n';
import { onSignOut, useSession } from '../session';
import { query } from '../storage';
import { en } from './locales/en';
import { es } from './locales/es';
import { createOutbox } from './outbox';

const { translate, useT } = defineStrings('outbox', { en, es });

export const outbox = createOutbox({ query, apiAs, readPhoto, removePhoto });

/** What one account, or with null the guest, has in the outbox. Another's never shows. */
export function useOutbox(accountId: string | null) {
  const contents = useStore(outbox.contents);
  const { error, errorUpdateCount, refetch } = useQuery({
    queryKey: ['outbox'],
    queryFn: () => outbox.load().then(() => true),
    enabled: contents === null,
  });
  return {
    items: contents?.items.filter((item) => item.accountId === accountId) ?? [],
    filed: contents?.filed.filter((report) => report.accountId === accountId) ?? [],
    /** For a screen that can show nothing until the outbox has been read. */
    reading: {
      data: contents ? true : undefined,
      error: contents ? null : error,
      refetch,
      hasFailed: errorUpdateCount > 0,
    },
  };
}

/** Words for a session that locked before there was signal: its items go nowhere until it is unlocked. */
export function useHeldByLock(): string | undefined {
  const t = useT();
  const lockedId = useSession(({ status, account }) => (status === 'locked' ? account.id : null));
  const { items } = useOutbox(lockedId);
  return lockedId && items.length > 0 ? t('heldByLock') : undefined;
}

onSignOut({
  async warning(accountId) {
    await outbox.load();
    const items = outbox.contents.getState()?.items ?? [];
    const count = items.filter((item) => item.accountId === accountId).length;
    return count > 0 ? translate('unsent', { count }) : null;
  },
  async wipe(accountId, { reason }) {
    // Nobody warned an account that another replaced, so its work waits unseen for its return.
    if (reason !== 'replaced') await outbox.forget(accountId);
  },
});
