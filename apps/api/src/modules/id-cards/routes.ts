import { cardFilename } from '@insurance/domain/id-card';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { customerOf, languageOf } from '../../http/caller';
import { found } from '../../http/problem';
import { fileOut, idParams, sendFile } from '../../http/wire';
import { ownPolicy } from '../policies';
import { cardsOf } from './cards';
import { drawIdCard } from './pdf';
import { idCardSchema } from './schemas';

export function idCardRoutes(api: Api, context: Context) {
  api.get(
    '/policies/:id/idcards',
    {
      config: { access: ['customer'] },
      schema: {
        summary: 'The ID cards of a policy, those in force first',
        description: 'Empty unless it is an active auto policy that is eligible for digital cards.',
        params: idParams,
        response: { 200: z.array(idCardSchema) },
      },
    },
    async (request) =>
      cardsOf(context, await ownPolicy(context.db, customerOf(request), request.params.id)),
  );

  api.get(
    '/policies/:id/idcards/:cardId/pdf',
    {
      config: { access: ['customer'] },
      schema: {
        summary: 'An ID card as a PDF',
        params: idParams.extend({ cardId: z.string().max(60) }),
        response: { 200: fileOut('application/pdf') },
      },
    },
    async (request, reply) => {
      const policy = await ownPolicy(context.db, customerOf(request), request.params.id);
      const cards = await cardsOf(context, policy);
      const card = found(cards.find(({ id }) => id === request.params.cardId));
      const language = languageOf(request);
      const pdf = card.storageKey
        ? await context.files.get(card.storageKey)
        : await drawIdCard(context.insurer, card, language);
      return sendFile(reply, pdf, 'application/pdf', cardFilename(card.vehicle.name, language));
    },
  );
}
