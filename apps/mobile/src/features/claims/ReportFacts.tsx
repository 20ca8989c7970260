import { useFormat } from '../../services/i18n';
import type { ReportBody } from '../../services/outbox';
import { Card, Divider, KeyValue, Text } from '../../ui';
import { useLossName } from './naming';
import type { Claim } from './queries';
import { useT } from './strings';

const inALine = (parts: (string | null | undefined)[]) => parts.filter(Boolean).join(', ');

export function ReportFacts({ report }: { report: ReportBody | Claim }) {
  const t = useT();
  const format = useFormat();
  const lossName = useLossName();
  const {
    otherParties = [],
    witnesses = [],
    policeReportNumber,
    policeDepartment,
  } = report.scene ?? {};

  const facts = [
    [t('facts.policy'), report.policyNumber],
    [t('facts.reporter'), inALine([report.reporterName, report.reporterPhone])],
    [t('facts.when'), format.instant(report.lossAt)],
    [t('facts.where'), report.locationText],
    [t('facts.what'), lossName(report.lossType)],
    [t('facts.damaged'), report.vehicleText],
    [t('facts.injuries'), t(report.injuries ? 'facts.yes' : 'facts.no')],
    ...otherParties.map(({ name, phone, plate, vehicle, insurer, policyNumber }) => [
      t('facts.otherDriver'),
      inALine([name, phone, plate, vehicle, insurer, policyNumber]),
    ]),
    ...witnesses.map(({ name, phone }) => [t('facts.witness'), inALine([name, phone])]),
    [t('facts.police'), inALine([policeReportNumber, policeDepartment])],
  ];

  return (
    <Card>
      {facts.map(([label, value], index) =>
        label && value ? <KeyValue key={index} label={label} value={value} /> : null,
      )}
      <Divider />
      <Text selectable>{report.description}</Text>
    </Card>
  );
}
