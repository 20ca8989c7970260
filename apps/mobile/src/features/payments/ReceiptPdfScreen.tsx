import type { ScreenProps } from '../../services/navigation';
import { usePdf } from '../../services/pdf';
import { useAccountId } from '../../services/session';
import { PdfScreen } from '../../ui';
import { readerOf } from './guest-payments';
import { useT } from './strings';

export function ReceiptPdfScreen({ route }: ScreenProps<'ReceiptPdf'>) {
  const t = useT();
  const { paymentId } = route.params;
  const caller = readerOf(paymentId, useAccountId());
  const pdf = usePdf(`/api/v1/payments/${encodeURIComponent(paymentId)}/receipt`, caller);

  return <PdfScreen query={pdf} title={t('receipt.pdf')} filename={t('receipt.filename')} />;
}
