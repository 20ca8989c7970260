import type { ReactNode } from 'react';
import { PdfButton } from './PdfButton';
import { PdfView } from './PdfView';
import { QueryView, type Query } from './QueryView';
import { Screen } from './Screen';

interface Props {
  query: Query<Uint8Array>;
  title: string;
  filename: string;
  /** A further button. */
  children?: ReactNode;
}

/** A PDF that fills the screen, over the button that shares or saves it. */
export function PdfScreen({ query, title, filename, children }: Props) {
  const bytes = query.data;
  const footer = (bytes || children) && (
    <>
      {bytes && <PdfButton kind="primary" filename={filename} load={async () => bytes} />}
      {children}
    </>
  );

  return (
    <Screen fill={Boolean(bytes)} footer={footer}>
      <QueryView query={query}>{(loaded) => <PdfView bytes={loaded} title={title} />}</QueryView>
    </Screen>
  );
}
