import { email, text } from '@insurance/domain/fields';
import type { Language } from '@insurance/domain/language';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import { paperlessConsents } from '../../db/schema/documents';
import { policies } from '../../db/schema/policies';
import type { Customer } from '../../http/caller';
import { Problem } from '../../http/problem';
import { publish } from '../feed';
import { sendMail } from '../notices';
import { lockPolicy } from '../policies';
import { letters } from './letters';

export const preferenceFields = z.object({
  paperless: z.boolean().optional(),
  deliveryEmail: z.preprocess((typed) => (typed === '' ? null : typed), email.nullish()),
  consentVersion: text(20)
    .nullish()
    .describe("To turn paperless on: the version of the insurer's disclosure that was shown"),
});

export function setPreferences(
  context: Context,
  customer: Customer,
  policyId: string,
  asked: z.output<typeof preferenceFields>,
  language: Language,
) {
  const disclosure = context.insurer.paperlessConsent;

  return context.db.transaction(async (transaction) => {
    const policy = await lockPolicy(transaction, policyId);
    const { paperless = policy.paperless, deliveryEmail = policy.deliveryEmail } = asked;
    const agrees = paperless && !policy.paperless;
    const emailChanges = deliveryEmail !== policy.deliveryEmail;
    if (paperless && !deliveryEmail) {
      throw new Problem('delivery_email_required', { field: 'deliveryEmail' });
    }
    if (agrees && asked.consentVersion !== disclosure.version) {
      throw new Problem('consent_required', { field: 'consentVersion' });
    }
    if (paperless === policy.paperless && !emailChanges) return policy;

    const preferences = { paperless, deliveryEmail };
    const version = agrees ? disclosure.version : null;
    await transaction.update(policies).set(preferences).where(eq(policies.id, policyId));
    if (paperless !== policy.paperless) {
      const who = { userId: customer.userId, userName: customer.name, deliveryEmail };
      const consent = { policyId, agreed: paperless, version, language, ...who };
      await transaction.insert(paperlessConsents).values(consent);
    }

    if (agrees && deliveryEmail) {
      const letter = letters.agreed(disclosure);
      await sendMail(context, transaction, { to: deliveryEmail, language, letter });
    }
    if (emailChanges && paperless && policy.paperless && policy.deliveryEmail) {
      const letter = letters.emailChanged;
      await sendMail(context, transaction, { to: policy.deliveryEmail, language, letter });
    }
    const event = {
      policyId,
      policyNumber: policy.number,
      ...preferences,
      consentVersion: version,
    };
    await publish(transaction, 'preferences.changed', event);
    return { ...policy, ...preferences };
  });
}
