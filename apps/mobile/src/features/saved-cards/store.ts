/**
 * The cards that open with no network and no password. They are kept apart from the cache and the
 * session, and read before the first frame.
 */
import type { Schemas } from '@insurance/api-client';
import { keepFilesForGood, readFile, removeFile, saveFile } from '../../platform/files';
import { keepPdfViewer } from '../../platform/PdfPages';
import { currentLanguage } from '../../services/i18n';
import { fetchPdf } from '../../services/pdf';
import { currentAccount, onSignIn, onSignOut } from '../../services/session';
import { stored, useStored } from '../../services/storage';
import { translate } from './strings';

export type IdCard = Schemas['IdCard'];

interface SavedPolicy {
  accountId: string;
  policyId: string;
  updatedAt: string;
  /** Empty while they are withdrawn, so that a reinstated policy's cards come back by themselves. */
  cards: (IdCard & { cachedPath: string | null })[];
}

const saved = stored<SavedPolicy[]>('saved-cards', []);

export const useSavedPolicies = () => useStored(saved);
export const useSavedCards = () => useSavedPolicies().flatMap(({ cards }) => cards);

const cardsIn = (policies: SavedPolicy[]) => policies.flatMap(({ cards }) => cards);
const savedCard = (id: string) => cardsIn(saved.get()).find((card) => card.id === id);

/** Our own PDF adds the holder's language to the English, so a switch fetches it again. */
function pathFor({ id, version, form }: IdCard) {
  const addsSpanish = form === 'standard' && currentLanguage() === 'es';
  return `id-cards/${id}-${version}${addsSpanish ? '-es' : ''}.pdf`;
}

/** Writes the list, and only then removes the files that it no longer points to. */
async function change(next: SavedPolicy[]) {
  const before = cardsIn(saved.get());
  await saved.set(next);
  const kept = new Set(cardsIn(saved.get()).map((card) => card.cachedPath));
  for (const { cachedPath } of before) {
    if (cachedPath && !kept.has(cachedPath)) await removeFile(cachedPath);
  }
}

async function savePdf(accountId: string, card: IdCard) {
  const path = pathFor(card);
  if (savedCard(card.id)?.cachedPath === path) return;
  await saveFile(path, await fetchPdf({ accountId }, card.pdfUrl));

  // The card may have been changed or removed while its PDF was on the way.
  const wanted = savedCard(card.id);
  if (wanted?.version !== card.version) return removeFile(path);
  await change(
    saved.get().map((policy) => ({
      ...policy,
      cards: policy.cards.map((each) => (each === wanted ? { ...each, cachedPath: path } : each)),
    })),
  );
  if (card.form === 'state') await keepPdfViewer();
}

/** Each card keeps the PDF that it had until a good new one is on the device. */
async function write(accountId: string, policyId: string, cards: IdCard[]) {
  const entry: SavedPolicy = {
    accountId,
    policyId,
    updatedAt: new Date().toISOString(),
    cards: cards.map((card) => ({ ...card, cachedPath: savedCard(card.id)?.cachedPath ?? null })),
  };
  const policies = saved.get();
  const place = policies.findIndex((policy) => policy.policyId === policyId);
  await change(
    place < 0 ? [...policies, entry] : policies.map((old, at) => (at === place ? entry : old)),
  );

  const downloads = cards.map((card) =>
    savePdf(accountId, card).catch((error: unknown) => {
      // A standard card is drawn from its data, so its PDF can wait for the next sync.
      if (card.form === 'state' && !savedCard(card.id)?.cachedPath) throw error;
    }),
  );
  await Promise.all(downloads);
}

export async function saveCards(policyId: string, cards: IdCard[]): Promise<void> {
  const account = currentAccount();
  if (!account) return;
  keepFilesForGood();
  try {
    await write(account.id, policyId, cards);
  } catch (error) {
    await removeSavedCards(policyId);
    throw error;
  }
}

/** Makes the saved cards of a policy, if it has any, what the API has just said that they are. */
export async function refreshSavedCards(policyId: string, cards: IdCard[]): Promise<void> {
  const policy = saved.get().find((each) => each.policyId === policyId);
  if (policy) await write(policy.accountId, policyId, cards);
}

export const removeSavedCards = (policyId: string) =>
  change(saved.get().filter((policy) => policy.policyId !== policyId));

/** The saved PDF of a card. With `exact`, only if it is of this very version. */
export async function readSavedPdf(card: IdCard, { exact }: { exact: boolean }) {
  const path = savedCard(card.id)?.cachedPath;
  if (!path || (exact && path !== pathFor(card))) return null;
  return readFile(path);
}

onSignIn(({ id }) => change(saved.get().filter(({ accountId }) => accountId === id)));

onSignOut({
  offerToKeep: async () => (cardsIn(saved.get()).length > 0 ? translate('keepAtSignOut') : null),
  // A sign-out that was cut short is finished later, when the cards may be somebody else's.
  async wipe(accountId, { keep }) {
    if (!keep) await change(saved.get().filter((policy) => policy.accountId !== accountId));
  },
});
