import { nameOfVehicle } from '@insurance/domain/change';
import { coverageWord } from '@insurance/domain/coverage';
import { useFormat, useLanguage } from '../../services/i18n';
import { Heading, List, Row, Section, Stack, Text } from '../../ui';
import type { PolicyDetail } from './queries';
import { useT } from './strings';

/** Those of the whole policy, and then each vehicle's own. */
export function Coverages({ coverages, vehicles }: PolicyDetail) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  if (coverages.length === 0) return null;

  const groups = [
    { vin: null, title: t('wholePolicy') },
    ...vehicles.map((vehicle) => ({ vin: vehicle.vin, title: nameOfVehicle(vehicle) })),
  ]
    .map((group) => ({ ...group, rows: coverages.filter(({ vin }) => vin === group.vin) }))
    .filter(({ rows }) => rows.length > 0);

  return (
    <Section title={t('coverages')}>
      <Text variant="caption" color="inkMuted">
        {t('coverageWords')}
      </Text>
      {groups.map(({ vin, title, rows }) => (
        <Stack key={vin} gap="xs">
          {(vin || groups.length > 1) && (
            <Heading level={3} variant="label">
              {title}
            </Heading>
          )}
          <List>
            {rows.map(({ name, limit, deductible }) => (
              <Row
                key={name}
                title={coverageWord(name, language)}
                detail={[
                  limit && t('limit', { limit: coverageWord(limit, language) }),
                  deductible && t('deductible', { amount: format.money(deductible) }),
                ]
                  .filter(Boolean)
                  .join('\n')}
              />
            ))}
          </List>
        </Stack>
      ))}
    </Section>
  );
}
