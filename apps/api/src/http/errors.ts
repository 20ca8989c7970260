import { STATUS_CODES } from 'node:http';
import type { Language } from '@insurance/domain/language';
import { describeProblem, isProblemCode, type ProblemCode } from '@insurance/domain/problems';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { lostToContention } from '../db/engine';
import { languageOf } from './caller';
import { Problem, type Fault, type problemSchema } from './problem';

const MOST_FAULTS = 50;

const codeByStatus: Partial<Record<number, ProblemCode>> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_media_type',
};

export function replyWithProblem(
  error: FastifyError | Problem,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const language = languageOf(request);
  const problem = error instanceof Problem ? error : translate(error, language);
  if (problem.code === 'internal_error') request.log.error({ err: error }, 'request failed');

  const { code, status } = problem;
  const { values, field, errors, retryAfterSeconds } = problem.particulars;
  const message = describeProblem(code, language, values);
  const document: z.infer<typeof problemSchema> = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? 'Error',
    status,
    code,
    detail: message,
    values,
    errors: field ? [{ field, code, message }] : errors,
  };
  if (retryAfterSeconds) reply.header('Retry-After', retryAfterSeconds);
  if (status === 401) reply.header('WWW-Authenticate', 'Bearer');
  return reply.status(status).type('application/problem+json').send(JSON.stringify(document));
}

function translate(error: FastifyError, language: Language): Problem {
  if (error.validation) {
    // An id of the wrong shape names no record.
    if (error.validationContext === 'params') return new Problem('not_found');
    return new Problem('invalid_request', {
      errors: error.validation.slice(0, MOST_FAULTS).map((issue) => toFault(issue, language)),
    });
  }
  if (lostToContention(error)) return new Problem('unavailable', { retryAfterSeconds: 5 });
  // Only Fastify's own statuses describe the request. An SDK's describe a call that we made.
  const status = String(error.code).startsWith('FST_') ? (error.statusCode ?? 500) : 500;
  if (status < 500) return new Problem(codeByStatus[status] ?? 'bad_request');
  return new Problem(
    error instanceof SyntaxError && error.statusCode === 400 ? 'bad_request' : 'internal_error',
  );
}

function toFault(
  {
    instancePath,
    message = '',
  }: {
    instancePath: string;
    message?: string;
  },
  language: Language,
): Fault {
  const field = instancePath.slice(1).replaceAll('/', '.');
  if (isProblemCode(message)) {
    return { field, code: message, message: describeProblem(message, language) };
  }
  return { field, code: 'invalid', message };
}
