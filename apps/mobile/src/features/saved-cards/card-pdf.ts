import { queryOptions } from '@tanstack/react-query';
import { callerNow } from '../../services/api';
import { fetchPdf, keptWhileShown } from '../../services/pdf';
import { readSavedPdf, type IdCard } from './store';

/** From the device if it is up to date there, else from the API, else whatever the device has. */
export async function loadCardPdf(card: IdCard): Promise<Uint8Array> {
  const current = await readSavedPdf(card, { exact: true });
  if (current) return current;
  try {
    return await fetchPdf(callerNow(), card.pdfUrl);
  } catch (error) {
    const older = await readSavedPdf(card, { exact: false });
    if (older) return older;
    throw error;
  }
}

export const cardPdfQuery = (card: IdCard) =>
  queryOptions({
    queryKey: ['id-card-pdf', card.id, card.version],
    queryFn: () => loadCardPdf(card),
    ...keptWhileShown,
  });
