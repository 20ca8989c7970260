import type { Schemas } from '@insurance/api-client';
import { useEffect, useLayoutEffect, useState } from 'react';
import { warmPdfViewer } from '../../platform/PdfPages';
import { useLanguage } from '../../services/i18n';
import type { ScreenProps } from '../../services/navigation';
import { usePdf } from '../../services/pdf';
import { Button, PdfScreen, QueryView, Screen } from '../../ui';
import { copyIn, useDocument } from './queries';
import { useT } from './strings';

/** A longer title would fill a small screen with the header. */
const LONGEST_HEADING = 50;

export function DocumentScreen({ route, navigation }: ScreenProps<'Document'>) {
  const document = useDocument(route.params.documentId);
  const language = useLanguage();
  const title = document.data && copyIn(language, document.data).title;

  useEffect(warmPdfViewer, []);
  useLayoutEffect(() => {
    if (title && title.length <= LONGEST_HEADING) navigation.setOptions({ title });
  }, [navigation, title]);

  if (document.data) return <Viewer document={document.data} />;
  return (
    <Screen>
      <QueryView query={document} />
    </Screen>
  );
}

/** A Spanish reader can also have the English copy, which is the one that a lender needs. */
function Viewer({ document }: { document: Schemas['Document'] }) {
  const t = useT();
  const language = useLanguage();
  const [inEnglish, setInEnglish] = useState(false);
  const hasBoth = copyIn(language, document).pdfUrl !== copyIn('en', document).pdfUrl;
  const { title, pdfUrl } = copyIn(inEnglish ? 'en' : language, document);
  const pdf = usePdf(pdfUrl);

  return (
    <PdfScreen query={pdf} title={title} filename={`${title}.pdf`}>
      {hasBoth && (
        <Button
          kind="plain"
          label={t(inEnglish ? 'inSpanish' : 'inEnglish')}
          onPress={() => setInEnglish(!inEnglish)}
        />
      )}
    </PdfScreen>
  );
}
