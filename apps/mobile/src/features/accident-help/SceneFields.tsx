import { MOST_PEOPLE } from '@insurance/domain/claim';
import {
  otherPartyFields,
  sceneFields,
  witnessFields,
  type Scene,
} from '@insurance/domain/claim-fields';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import type { z } from 'zod';
import { Button, Section, Stack, TextField } from '../../ui';
import { useT } from './strings';

interface Props {
  value: Scene;
  onChange: (value: Scene) => void;
}

/** Binds a text field to one key of `entry`, with the length that the API allows it. */
function jotting<Entry extends Partial<Record<Key, string>>, Key extends string>(
  shape: Record<NoInfer<Key>, z.ZodOptional<z.ZodString>>,
  entry: Entry,
  key: Key,
  onChange: (entry: Entry) => void,
) {
  return {
    value: entry[key] ?? '',
    onChangeText: (text: string) => onChange({ ...entry, [key]: text }),
    maxLength: shape[key].unwrap().maxLength ?? undefined,
    // These are about someone else, so the device must not offer its owner's details.
    autoComplete: 'off',
  } as const;
}

const replacing = <Entry,>(entries: Entry[], index: number, entry: Entry) =>
  entries.map((old, at) => (at === index ? entry : old));

const PARTY_FIELDS = [
  ['name', 'name'],
  ['phone', 'phone'],
  ['plate', 'identifier'],
  ['vehicle', 'text'],
  ['insurer', 'name'],
  ['policyNumber', 'identifier'],
] as const;

function OtherDrivers({ value, onChange }: Props) {
  const t = useT();
  const parties = value.otherParties?.length ? value.otherParties : [{}];
  const change = (otherParties: typeof parties) => onChange({ ...value, otherParties });

  return (
    <>
      {parties.map((party, index) => (
        <Section
          key={index}
          title={
            index === 0
              ? t('details.otherDriver')
              : t('details.furtherDriver', { number: index + 1 })
          }
        >
          <Stack gap="lg">
            {PARTY_FIELDS.map(([key, kind]) => (
              <TextField
                key={key}
                kind={kind}
                label={t(`details.${key}`)}
                {...jotting(otherPartyFields.shape, party, key, (typed) =>
                  change(replacing(parties, index, typed)),
                )}
              />
            ))}
          </Stack>
        </Section>
      ))}
      {parties.length < MOST_PEOPLE && (
        <Button
          kind="plain"
          icon={Plus}
          label={t('details.addDriver')}
          onPress={() => change([...parties, {}])}
        />
      )}
    </>
  );
}

function Witnesses({ value, onChange }: Props) {
  const t = useT();
  const witnesses = value.witnesses?.length ? value.witnesses : [{}];
  const change = (all: typeof witnesses) => onChange({ ...value, witnesses: all });

  return (
    <Section title={t('details.witnesses')}>
      <Stack gap="lg">
        {witnesses.map((witness, index) => {
          const number = index + 1;
          const field = (key: 'name' | 'phone') =>
            jotting(witnessFields.shape, witness, key, (typed) =>
              change(replacing(witnesses, index, typed)),
            );
          return (
            <Fragment key={index}>
              <TextField
                kind="name"
                label={t('details.witnessName', { number })}
                {...field('name')}
              />
              <TextField
                kind="phone"
                label={t('details.witnessPhone', { number })}
                {...field('phone')}
              />
            </Fragment>
          );
        })}
        {witnesses.length < MOST_PEOPLE && (
          <Button
            kind="plain"
            icon={Plus}
            label={t('details.addWitness')}
            onPress={() => change([...witnesses, {}])}
          />
        )}
      </Stack>
    </Section>
  );
}

export function PoliceFields({ value, onChange }: Props) {
  const t = useT();
  const field = (key: 'policeDepartment' | 'policeReportNumber') => ({
    label: t(`details.${key}`),
    ...jotting(sceneFields.shape, value, key, onChange),
  });

  return (
    <Section title={t('details.police')}>
      <Stack gap="lg">
        <TextField kind="identifier" {...field('policeReportNumber')} />
        <TextField kind="name" {...field('policeDepartment')} />
      </Stack>
    </Section>
  );
}

/** Nothing here is checked or required: half a plate is better than none. */
export function SceneFields(props: Props) {
  return (
    <>
      <OtherDrivers {...props} />
      <Witnesses {...props} />
      <PoliceFields {...props} />
    </>
  );
}
