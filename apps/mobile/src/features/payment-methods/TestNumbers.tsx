import type { Translated } from '@insurance/domain/language';
import { useLanguage } from '../../services/i18n';
import { Button, DemoHint, Inline } from '../../ui';

interface Props {
  message: string;
  numbers: { number: string; about: Translated }[];
  onPick(number: string): void;
}

export function TestNumbers({ message, numbers, onPick }: Props) {
  const language = useLanguage();
  return (
    <DemoHint message={message}>
      <Inline wrap gap="sm">
        {numbers.map(({ number, about }) => (
          <Button
            key={number}
            compact
            kind="secondary"
            label={about[language]}
            onPress={() => onPick(number)}
          />
        ))}
      </Inline>
    </DemoHint>
  );
}
