import type { Schemas } from '@insurance/api-client';
import { useEffect, useLayoutEffect } from 'react';
import { warmPdfViewer } from '../../platform/PdfPages';
import type { ScreenProps } from '../../services/navigation';
import { usePdf } from '../../services/pdf';
import { PdfButton, PdfView, QueryView, Screen } from '../../ui';
import { useDocument } from './queries';

/** A longer title would fill a small screen with the header. */
const LONGEST_HEADING = 50;

export function DocumentScreen({ route, navigation }: ScreenProps<'Document'>) {
  const document = useDocument(route.params.documentId);
  const title = document.data?.title;

  useEffect(warmPdfViewer, []);
  useLayoutEffect(() => {
    if (title && title.length <= LONGEST_HEADING) navigation.setOptions({ title });
  }, [navigation, title]);

  if (document.data) return <Viewer {...document.data} />;
  return (
    <Screen>
      <QueryView query={document}>{() => null}</QueryView>
    </Screen>
  );
}

function Viewer({ title, pdfUrl }: Schemas['Document']) {
  const pdf = usePdf(pdfUrl);
  const bytes = pdf.data;
  const footer = bytes && (
    <PdfButton kind="primary" filename={`${title}.pdf`} load={async () => bytes} />
  );

  return (
    <Screen fill={Boolean(bytes)} footer={footer}>
      <QueryView query={pdf}>{(loaded) => <PdfView bytes={loaded} title={title} />}</QueryView>
    </Screen>
  );
}
