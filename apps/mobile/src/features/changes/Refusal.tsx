/** Why a change cannot be made here, always with a person to call. */
import { describeProblem, type ProblemCode } from '@insurance/domain/problems';
import Hand from 'lucide-react-native/icons/hand';
import { useInsurer } from '../../services/deployment';
import { useLanguage } from '../../services/i18n';
import { CallButton, Notice, Outcome } from '../../ui';
import { useT } from './strings';

function useReason(code: ProblemCode) {
  const phone = useInsurer().phones.service;
  return { phone, message: describeProblem(code, useLanguage(), { phone }) };
}

/** `upfront` is for one that is known before anything was tried. */
export function Refusal({ code, upfront }: { code: ProblemCode; upfront?: boolean }) {
  const { phone, message } = useReason(code);
  return (
    <Notice tone={upfront ? 'warning' : 'danger'} quiet={upfront} message={message}>
      <CallButton phone={phone} />
    </Notice>
  );
}

/** In place of a whole form. */
export function Obstacle({ code }: { code: ProblemCode }) {
  const t = useT();
  const { phone, message } = useReason(code);
  return (
    <Outcome icon={Hand} title={t('notHere')} message={message}>
      <CallButton phone={phone} />
    </Outcome>
  );
}
