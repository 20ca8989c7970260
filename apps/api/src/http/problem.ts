import {
  describeProblem,
  problems,
  type ProblemCode,
  type ProblemValues,
} from '@insurance/domain/problems';
import { z } from 'zod';

const faultSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional().describe('The path of the field at fault, such as `payload.vin`'),
  line: z.int().optional().describe('For an import: the line of the file, from 1'),
  column: z.string().optional().describe('For an import: the name of the column'),
});
export type Fault = z.infer<typeof faultSchema>;

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: z.string().describe('Stable, unlike the wording'),
    detail: z.string().describe('In Spanish where `Accept-Language` asks for it'),
    values: z
      .record(z.string(), z.union([z.string(), z.number()]))
      .optional()
      .describe('What the wording mentions'),
    errors: z.array(faultSchema).optional(),
  })
  .meta({ id: 'Problem', description: 'An RFC 9457 problem document' });

interface Particulars {
  values?: ProblemValues;
  /** The one field at fault. */
  field?: string;
  errors?: Fault[];
  retryAfterSeconds?: number;
}

/** A refusal. Thrown anywhere under a route, it undoes the transaction and becomes the reply. */
export class Problem extends Error {
  override readonly name = 'Problem';
  readonly code: ProblemCode;
  readonly status: number;
  readonly particulars: Particulars;

  constructor(code: ProblemCode, particulars: Particulars = {}) {
    super(describeProblem(code, 'en', particulars.values));
    this.code = code;
    this.status = problems[code].status;
    this.particulars = particulars;
  }
}

/** The record, or a 404. Someone else's record must look just like one that does not exist. */
export function found<Record>(record: Record | null | undefined): Record {
  if (record === null || record === undefined) throw new Problem('not_found');
  return record;
}
