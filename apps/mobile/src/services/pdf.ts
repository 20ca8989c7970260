import { ApiError } from '@insurance/api-client';
import { useQuery } from '@tanstack/react-query';
import { removeTemporaryPdfs } from '../platform/pdf-files';
import { callerNow, fetchAs, type Caller } from './api';
import { onSignOut } from './session';

/** A long document on a weak signal needs more time than a call does. */
const TIMEOUT_MS = 60_000;

/** Readers accept the mark anywhere in the first kilobyte. */
const isPdf = (bytes: Uint8Array) =>
  String.fromCharCode(...bytes.subarray(0, 1024)).includes('%PDF-');

/** Throws on anything but a PDF, so that no error page is ever shown or kept as one. */
export async function fetchPdf(caller: Caller, url: string): Promise<Uint8Array> {
  const response = await fetchAs(caller, url, TIMEOUT_MS);
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (!isPdf(bytes)) throw new ApiError('unreachable');
  return bytes;
}

/** For a query of a file, which is large and never changes. */
export const keptWhileShown = { staleTime: 'static', gcTime: 0, structuralSharing: false } as const;

export function usePdf(url: string, caller?: Caller) {
  return useQuery({
    queryKey: ['pdf', url],
    queryFn: () => fetchPdf(caller ?? callerNow(), url),
    ...keptWhileShown,
  });
}

onSignOut({ wipe: removeTemporaryPdfs });
