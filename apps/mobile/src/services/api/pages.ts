interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

const joinPages = <Item>({ pages }: { pages: Page<Item>[] }) => pages.flatMap((page) => page.items);

/** The options of an infinite query that follows the API's cursors and shows one list. */
export function inPages<Item>(fetchPage: (cursor: string | undefined) => Promise<Page<Item>>) {
  return {
    queryFn: ({ pageParam }: { pageParam: string }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    select: joinPages<Item>,
  };
}
