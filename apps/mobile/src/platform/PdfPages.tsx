import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { temporaryPdf } from './pdf-files';
import { randomId } from './random';

export interface PdfPagesProps {
  bytes: Uint8Array;
  title: string;
  pageLabel: (page: number, total: number) => string;
  onLoad: () => void;
  onError: () => void;
}

/** Gets the viewer ready for a PDF that is about to be opened. */
export function warmPdfViewer(): void {}

/** Makes sure that PDFs open with no network. A phone has its viewer built in. */
export async function keepPdfViewer(): Promise<void> {}

export function PdfPages({ bytes, title, pageLabel, onLoad, onError }: PdfPagesProps) {
  const source = useMemo(() => ({ uri: temporaryPdf(bytes, `${randomId()}.pdf`) }), [bytes]);
  const [position, setPosition] = useState('');

  return (
    <View aria-label={`${title}. ${position}`} style={styles.fill}>
      <Pdf
        source={source}
        fitPolicy={0}
        trustAllCerts={false}
        onLoadComplete={onLoad}
        onPageChanged={(page, total) => setPosition(pageLabel(page, total))}
        onError={onError}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: 'transparent' } });
