import { safeFilename } from '@insurance/domain/filename';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { canPrint, canShare, printPdf, sharePdf } from '../platform/pdf-files';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { ErrorNotice } from './States';
import { useWording } from './wording';

interface PdfButtonProps extends Pick<ButtonProps, 'kind' | 'compact'> {
  /** Such as `ID card 2019 Honda Accord.pdf`. */
  filename: string;
  load: () => Promise<Uint8Array>;
  label?: string;
}

/** Fetches a PDF and then asks what to do with it, since a browser shares only straight after a tap. */
export function PdfButton({ filename, load, label, kind = 'secondary', compact }: PdfButtonProps) {
  const { t } = useWording();
  const pdf = useMutation({ mutationFn: load });
  const handOver = useMutation({
    mutationFn: async (to: typeof sharePdf) => pdf.data && to(pdf.data, safeFilename(filename)),
    onSuccess: () => pdf.reset(),
  });

  function open() {
    handOver.reset();
    pdf.mutate();
  }

  return (
    <>
      <ErrorNotice error={pdf.error} />
      <Button
        kind={kind}
        compact={compact}
        icon={Printer}
        label={label ?? t('pdf.printOrShare')}
        busy={pdf.isPending}
        onPress={open}
      />
      {pdf.isSuccess && (
        <Sheet visible title={t('pdf.ready')} onClose={pdf.reset}>
          <ErrorNotice error={handOver.error} />
          {canPrint() && (
            <Button
              kind="secondary"
              icon={Printer}
              label={t('pdf.print')}
              busy={handOver.isPending && handOver.variables === printPdf}
              onPress={() => handOver.mutate(printPdf)}
            />
          )}
          <Button
            icon={canShare() ? Share : Download}
            label={canShare() ? t('pdf.share') : t('pdf.download')}
            busy={handOver.isPending && handOver.variables === sharePdf}
            onPress={() => handOver.mutate(sharePdf)}
          />
        </Sheet>
      )}
    </>
  );
}
