import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Checks a reply against its schema and drops what the schema does not name. The type provider's
 * own serialiser does that by encoding, which zod cannot compile.
 */
export const serialiseReplies: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  // On first use, so that the server starts without compiling for every route.
  let compiled: z.ZodType | undefined;
  return (reply) => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
};
