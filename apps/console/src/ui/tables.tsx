import { Center } from '@mantine/core';
import { useRef, type MouseEvent, type ReactNode } from 'react';
import { Link, type To } from 'react-router';
import { BusyButton } from './BusyButton';
import { useShortcuts } from './shortcuts';
import { Empty, Loaded, type Query } from './states';

export interface Column<Row> {
  title: string;
  cell(row: Row): ReactNode;
  align?: 'right';
  /** Keeps a date or a number on one line. */
  noWrap?: boolean;
}

interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  /** Makes the first cell a link, which a click on the row follows and J and K move between. */
  linkTo?(row: Row): To;
  empty: ReactNode;
}

function followRowLink({ target, currentTarget }: MouseEvent<HTMLElement>) {
  const isOwnControl = (target as Element).closest('a, button, input, select, label');
  if (isOwnControl || getSelection()?.toString()) return;
  currentTarget.querySelector<HTMLElement>('.row-link')?.click();
}

/** Plain elements, because hundreds of Mantine's cells are slow to draw. */
export function DataTable<Row extends object>(props: TableProps<Row> & { rows: Row[] }) {
  const { label, columns, rows, linkTo, empty } = props;
  const body = useRef<HTMLTableSectionElement>(null);

  function moveFocus(step: number) {
    const links = [...(body.current?.querySelectorAll<HTMLElement>('.row-link') ?? [])];
    links[links.findIndex((link) => link === document.activeElement) + step]?.focus();
  }
  useShortcuts([
    ['j', () => moveFocus(1)],
    ['k', () => moveFocus(-1)],
  ]);

  const drawRow = (row: Row, index: number) => (
    <tr key={'id' in row ? String(row.id) : index} onClick={followRowLink}>
      {columns.map(({ title, cell, align, noWrap }, place) => (
        <td key={title} style={{ textAlign: align, whiteSpace: noWrap ? 'nowrap' : undefined }}>
          {place === 0 && linkTo ? (
            <Link className="row-link" to={linkTo(row)}>
              {cell(row)}
            </Link>
          ) : (
            cell(row)
          )}
        </td>
      ))}
    </tr>
  );

  return (
    <div
      className="plate"
      style={{ overflowX: 'auto' }}
      role="group"
      aria-label={label}
      tabIndex={0}
    >
      {rows.length === 0 ? (
        <Empty>{empty}</Empty>
      ) : (
        <table className="rows" aria-label={label}>
          <thead>
            <tr>
              {columns.map(({ title, align }) => (
                <th key={title} style={{ textAlign: align }}>
                  {title}
                </th>
              ))}
            </tr>
          </thead>
          <tbody ref={body}>{rows.map(drawRow)}</tbody>
        </table>
      )}
    </div>
  );
}

type Pages<Row> = Query<Row[]> & {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
};

/** `pages` comes from `usePages`. */
export function PagedTable<Row extends object>(props: TableProps<Row> & { pages: Pages<Row> }) {
  const { pages, ...table } = props;
  return (
    <>
      <Loaded query={pages}>{(rows) => <DataTable {...table} rows={rows} />}</Loaded>
      {pages.hasNextPage && (
        <Center>
          <BusyButton
            variant="default"
            isBusy={pages.isFetchingNextPage}
            onClick={() => pages.fetchNextPage()}
          >
            Show more
          </BusyButton>
        </Center>
      )}
    </>
  );
}
