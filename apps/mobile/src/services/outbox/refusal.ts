import { ApiError } from '@insurance/api-client';
import { useDescribeError } from '../errors';
import type { Item } from './items';

/** Why the API refused an item, in the reader's language. */
export function useRefusalOf({ refusal }: Item): string | undefined {
  const describeError = useDescribeError();
  return refusal ? describeError(new ApiError('refused', refusal)) : undefined;
}
