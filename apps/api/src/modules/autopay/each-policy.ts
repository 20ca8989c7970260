import type { Context } from '../../context';

export const PAGE_SIZE = 2000;
/** Leaves most of the database's connections to customers. */
const AT_ONCE = 4;
const BEFORE_ANY_ID = '00000000-0000-0000-0000-000000000000';

/** Works through policies a page at a time, in order of id. One that fails holds up no other. */
export async function forEachPolicy(
  { log }: Context,
  pageAfter: (id: string) => Promise<{ id: string }[]>,
  work: (id: string) => Promise<void>,
) {
  let last: string | undefined = BEFORE_ANY_ID;
  while (last) {
    const page: { id: string }[] = await pageAfter(last);
    const queue = page.values();
    const workThrough = async () => {
      for (const { id } of queue) {
        await work(id).catch((err: unknown) => log.error({ err, policyId: id }, 'billing failed'));
      }
    };
    await Promise.all(Array.from({ length: AT_ONCE }, workThrough));
    last = page.at(-1)?.id;
  }
}
