import {
  AUTHORISATION_VERSION,
  authorisationText,
  type AuthorisationTerms,
} from '@insurance/domain/authorisation';
import type { Insurer } from '@insurance/domain/insurer';
import type { Language } from '@insurance/domain/language';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { only, type Database } from '../../db/engine';
import { authorisations } from '../../db/schema/payments';
import { languageOf } from '../../http/caller';
import { Problem } from '../../http/problem';

/** Who agreed, and to which wording. */
export interface Consent {
  version: string;
  language: Language;
  userId?: string;
  address: string;
  userAgent: string;
}

export function consentOf(request: FastifyRequest, version = AUTHORISATION_VERSION): Consent {
  const { caller, ip, headers } = request;
  return {
    version,
    language: languageOf(request),
    userId: 'userId' in caller ? caller.userId : undefined,
    address: ip,
    userAgent: headers['user-agent']?.slice(0, 300) || 'unknown',
  };
}

export async function recordAuthorisation(
  db: Database,
  insurer: Insurer,
  terms: AuthorisationTerms,
  { language, ...consent }: Consent,
) {
  if (consent.version !== AUTHORISATION_VERSION) {
    throw new Problem('authorisation_outdated', { field: 'authorisationVersion' });
  }
  const values = {
    ...consent,
    kind: terms.kind,
    text: authorisationText(terms, insurer, language),
  };
  return only(await db.insert(authorisations).values(values).returning());
}

export async function findAuthorisation(db: Database, id: string | null) {
  if (!id) return;
  return only(await db.select().from(authorisations).where(eq(authorisations.id, id)));
}
