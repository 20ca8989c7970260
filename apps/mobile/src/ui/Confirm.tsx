import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useWording } from './wording';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The answer "yes" loses something. */
  danger?: boolean;
  /** There is nothing to decline. */
  onlyOk?: boolean;
}

type Confirm = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Asks a question of yes or no. It stands in for `Alert`, which does nothing in a browser. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a ConfirmProvider above it');
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { t } = useWording();
  const [waiting, setWaiting] = useState<(Question & { resolve: (yes: boolean) => void })[]>([]);
  const [question] = waiting;

  const confirm = useCallback<Confirm>(
    (asked) => new Promise((resolve) => setWaiting((all) => [...all, { ...asked, resolve }])),
    [],
  );

  function answer(yes: boolean) {
    question?.resolve(yes);
    setWaiting((all) => all.filter((other) => other !== question));
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <Sheet
          visible
          title={question.title}
          onClose={() => answer(false)}
          footer={
            <>
              <Button
                kind={question.danger ? 'danger' : 'primary'}
                label={question.confirmLabel}
                onPress={() => answer(true)}
              />
              {!question.onlyOk && (
                <Button
                  kind="plain"
                  label={question.cancelLabel ?? t('cancel')}
                  onPress={() => answer(false)}
                />
              )}
            </>
          }
        >
          {question.message ? <Text>{question.message}</Text> : null}
        </Sheet>
      )}
    </ConfirmContext>
  );
}
