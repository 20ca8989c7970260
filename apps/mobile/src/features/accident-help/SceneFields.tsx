import { Section, Stack, TextField } from '../../ui';
import type { SceneDetails } from './scene';
import { useT } from './strings';

interface Props {
  value: SceneDetails;
  onChange: (value: SceneDetails) => void;
}

/** Nothing here is checked or required: half a plate is better than none. */
export function SceneFields({ value, onChange }: Props) {
  const t = useT();

  const field = (name: keyof SceneDetails, maxLength: number) =>
    ({
      label: t(`details.${name}`),
      value: value[name],
      onChangeText: (text: string) => onChange({ ...value, [name]: text }),
      maxLength,
      // These are about someone else, so the device must not offer its owner's details.
      autoComplete: 'off',
    }) as const;

  return (
    <>
      <Section title={t('details.otherDriver')}>
        <Stack gap="lg">
          <TextField kind="name" {...field('name', 100)} />
          <TextField kind="phone" {...field('phone', 40)} />
          <TextField kind="identifier" {...field('plate', 20)} />
          <TextField kind="name" {...field('insurer', 100)} />
          <TextField kind="identifier" {...field('policyNumber', 40)} />
        </Stack>
      </Section>
      <Section title={t('details.others')}>
        <Stack gap="lg">
          <TextField multiline hint={t('details.witnessesHint')} {...field('witnesses', 1000)} />
          <TextField kind="identifier" {...field('policeReportNumber', 40)} />
        </Stack>
      </Section>
    </>
  );
}
