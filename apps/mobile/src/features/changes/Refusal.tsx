import { describeProblem, type ProblemCode } from '@insurance/domain/problems';
import { useInsurer } from '../../services/deployment';
import { useLanguage } from '../../services/i18n';
import { CallButton, Notice } from '../../ui';

interface RefusalProps {
  code: ProblemCode;
  /** For one that is known before anything was tried. */
  upfront?: boolean;
}

/** Why a change cannot be made here, with a person to call. */
export function Refusal({ code, upfront }: RefusalProps) {
  const language = useLanguage();
  const phone = useInsurer().phones.service;
  const message = describeProblem(code, language, { phone });
  return (
    <Notice tone={upfront ? 'warning' : 'danger'} quiet={upfront} message={message}>
      <CallButton phone={phone} />
    </Notice>
  );
}
