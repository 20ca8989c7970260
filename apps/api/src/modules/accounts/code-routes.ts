import { activationFields, codeFields, resetFields } from '@insurance/domain/credentials';
import { numberKey } from '@insurance/domain/policy';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { deviceOf, languageOf } from '../../http/caller';
import { addressOf } from '../../http/limits';
import { noContent } from '../../http/wire';
import { deviceName, hashNewPassword, sessionSchema, startSession } from '../sessions';
import { activate, findCustomer, findHolder, setPassword } from './accounts';
import { checkCode, type CodeRequest } from './codes';
import { requestCode } from './send-code';

const config = { access: 'public' } as const;
const description = 'The answer is the same whether or not anything is sent. Needs `X-Device-Id`.';
const finishing = { ...codeFields.shape, deviceName };

function orderOf(request: FastifyRequest, purpose: CodeRequest['purpose'], subject: string) {
  return { purpose, subject, device: deviceOf(request), language: languageOf(request) };
}

export function codeRoutes(api: Api, context: Context) {
  const { db, insurer } = context;

  api.post(
    '/auth/activation/code',
    {
      config,
      schema: {
        summary: "Email an activation code to a policy's holder",
        description,
        body: activationFields,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      const order = orderOf(request, 'activation', numberKey(request.body.policyNumber));
      await requestCode(context, order, addressOf(request));
      return reply.status(204).send();
    },
  );

  api.post(
    '/auth/activation',
    {
      config,
      schema: {
        summary: 'Activate an account with the emailed code, and sign in',
        body: activationFields.extend(finishing),
        response: { 200: sessionSchema },
      },
    },
    async (request) => {
      const { policyNumber, code, password, deviceName } = request.body;
      const order = orderOf(request, 'activation', numberKey(policyNumber));
      const holder = await findHolder(db, policyNumber);
      const { recipient, useUp } = await checkCode(context, order, code, holder);
      const familiar = [insurer.name, recipient.name, recipient.email, policyNumber];
      const passwordHash = await hashNewPassword(password, familiar);

      return db.transaction(async (transaction) => {
        await useUp(transaction);
        const { language, device } = order;
        const user = await activate(context, transaction, recipient, { passwordHash, language });
        return startSession(transaction, user, { device, deviceName });
      });
    },
  );

  api.post(
    '/auth/password-reset/code',
    {
      config,
      schema: {
        summary: 'Email a code for resetting a password',
        description,
        body: resetFields,
        response: { 204: noContent },
      },
    },
    async (request, reply) => {
      await requestCode(context, orderOf(request, 'reset', request.body.email), addressOf(request));
      return reply.status(204).send();
    },
  );

  api.post(
    '/auth/password-reset',
    {
      config,
      schema: {
        summary: 'Set a new password with the emailed code, end every session, and sign in',
        body: resetFields.extend(finishing),
        response: { 200: sessionSchema },
      },
    },
    async (request) => {
      const { email, code, password, deviceName } = request.body;
      const order = orderOf(request, 'reset', email);
      const customer = await findCustomer(db, email);
      const { recipient: user, useUp } = await checkCode(context, order, code, customer);
      const passwordHash = await hashNewPassword(password, [insurer.name, user.name, email]);

      return db.transaction(async (transaction) => {
        await useUp(transaction);
        await setPassword(context, transaction, user, passwordHash);
        return startSession(transaction, user, { device: order.device, deviceName });
      });
    },
  );
}
