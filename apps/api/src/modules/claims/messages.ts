import type { Language } from '@insurance/domain/language';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Context } from '../../context';
import { only, type Database, type Transaction } from '../../db/engine';
import { claimMessages, claims } from '../../db/schema/claims';
import { found, Problem } from '../../http/problem';
import { notifyReporter, publishClaim } from './announce';
import { lockClaim, reviseClaim } from './claims';
import { describeMessage } from './describe';
import { claimMessageSchema } from './schemas';

/** From each side. A claim comes with all of its messages, so they need a bound. */
const MOST_MESSAGES = 250;

type NewMessage = Pick<
  typeof claimMessages.$inferInsert,
  'id' | 'claimId' | 'fromHandler' | 'body' | 'idempotencyKey' | 'sentAt'
> & { authorName?: string; guestLanguage?: Language };

/** A closed claim takes messages too: one may have waited offline while it was being closed. */
export async function addMessage(context: Context, transaction: Transaction, sent: NewMessage) {
  const { claimId, fromHandler } = sent;
  const before = await lockClaim(transaction, claimId);
  const fromThisSide = and(
    eq(claimMessages.claimId, claimId),
    eq(claimMessages.fromHandler, fromHandler),
  );
  if ((await transaction.$count(claimMessages, fromThisSide)) >= MOST_MESSAGES) {
    throw new Problem('too_many_messages');
  }

  const handlerName = before.handlerName ?? context.insurer.name;
  const authorName = sent.authorName ?? (fromHandler ? handlerName : before.reporterName);
  const message = only(
    await transaction
      .insert(claimMessages)
      .values({ ...sent, authorName, unread: fromHandler })
      .returning(),
  );
  const claim = await reviseClaim(transaction, claimId, {
    guestLanguage: sent.guestLanguage,
    awaitingReply: !fromHandler,
    unreadCount: before.unreadCount + Number(fromHandler),
  });
  await publishClaim(transaction, 'message_added', claim, {
    message: claimMessageSchema.parse(describeMessage(message)),
  });
  if (fromHandler) await notifyReporter(context, transaction, claim, 'message');
}

export async function getMessage(db: Database, claimId: string, id: string) {
  const [message] = await db
    .select()
    .from(claimMessages)
    .where(and(eq(claimMessages.id, id), eq(claimMessages.claimId, claimId)));
  return describeMessage(found(message));
}

/** Only up to the last message that the customer saw, since another may just have arrived. */
export async function markRead(transaction: Transaction, claimId: string, lastSeenId: string) {
  const { unreadCount, updatedAt } = await lockClaim(transaction, claimId);
  const { position } = await getMessage(transaction, claimId, lastSeenId);
  const wasSeen = and(eq(claimMessages.claimId, claimId), lte(claimMessages.position, position));
  const read = await transaction
    .update(claimMessages)
    .set({ unread: false })
    .where(and(wasSeen, eq(claimMessages.unread, true)))
    .returning({ id: claimMessages.id });
  if (read.length === 0) return;
  await reviseClaim(transaction, claimId, { unreadCount: unreadCount - read.length, updatedAt });
}

/** For what was answered by phone. A message that came after the last one seen still waits. */
export async function markAnswered(transaction: Transaction, claimId: string, lastSeenId: string) {
  await lockClaim(transaction, claimId);
  const { position } = await getMessage(transaction, claimId, lastSeenId);
  const isNewer = and(eq(claimMessages.claimId, claimId), gt(claimMessages.position, position));
  if ((await transaction.$count(claimMessages, isNewer)) > 0) return;
  await transaction.update(claims).set({ awaitingReply: false }).where(eq(claims.id, claimId));
}
