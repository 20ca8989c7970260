import { describeInstrument, formatExpiry } from '@insurance/domain/instrument';
import type { PaymentMethod } from '@insurance/domain/payment';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import { useLanguage } from '../../services/i18n';
import type { Option } from '../../ui';
import { canPay, type SavedMethod } from './queries';
import { useT } from './strings';

const icons = { card: CreditCard, bank: Landmark };

export function useMethodWords() {
  const t = useT();
  const language = useLanguage();

  function standingOf({ status, expiry, expiryState }: SavedMethod) {
    if (status === 'verifying') return t('needsVerifying');
    return expiry && t(`expiry.${expiryState}`, { month: formatExpiry(expiry) });
  }

  return (saved: SavedMethod) => ({
    title: describeInstrument(saved, language),
    detail: [saved.name, standingOf(saved)].filter(Boolean).join(' · '),
    icon: icons[saved.method],
  });
}

/** Saved methods to choose among. One that cannot pay is shown, with the reason. */
export function useMethodOptions(methods: SavedMethod[]): Option<string>[] {
  const wordsOf = useMethodWords();
  return methods.map((saved) => {
    const { title, ...words } = wordsOf(saved);
    return { ...words, value: saved.id, label: title, disabled: !canPay(saved) };
  });
}

export function useNewMethodOptions(wording: 'plain' | 'new'): Option<PaymentMethod>[] {
  const t = useT();
  return [
    { value: 'card', label: t(`kinds.${wording}.card`), icon: icons.card },
    { value: 'bank', label: t(`kinds.${wording}.bank`), icon: icons.bank },
  ];
}
