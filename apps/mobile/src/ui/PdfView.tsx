import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PdfPages } from '../platform/PdfPages';
import { Button } from './Button';
import { Loading, Outcome } from './States';
import { useWording } from './wording';
import { makeStyles } from './theme';
import { space } from './tokens';

/** The pages of a PDF, which scroll. It fills its parent. */
export function PdfView({ bytes, title }: { bytes: Uint8Array; title: string }) {
  const { t } = useWording();
  const styles = useStyles();
  const [status, setStatus] = useState<'opening' | 'open' | 'failed'>('opening');

  if (status === 'failed') {
    return (
      <View style={styles.failure}>
        <Outcome icon={FileX} title={t('pdf.notShown')} message={t('pdf.notShownHelp')}>
          <Button kind="secondary" label={t('tryAgain')} onPress={() => setStatus('opening')} />
        </Outcome>
      </View>
    );
  }

  return (
    <View style={styles.viewer}>
      <PdfPages
        bytes={bytes}
        title={title}
        pageLabel={(page, total) => t('pdf.page', { page, total })}
        onLoad={() => setStatus('open')}
        onError={() => setStatus('failed')}
      />
      {status === 'opening' && (
        <View style={StyleSheet.absoluteFill}>
          <Loading />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.neutralSoft },
  failure: { flex: 1, paddingHorizontal: space.lg },
}));
