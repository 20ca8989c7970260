import { describeInstrument } from '@insurance/domain/instrument';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { useInsurer } from '../../services/deployment';
import { useFormat, useLanguage } from '../../services/i18n';
import {
  Divider,
  Inline,
  KeyValue,
  LargeFigure,
  makeStyles,
  space,
  Stack,
  Text,
  useTheme,
} from '../../ui';
import type { Payment } from './gateway';
import { PaymentBadge } from './PaymentBadge';
import { useT } from './strings';

const TEETH = 24;
const TORN_EDGE = Array.from({ length: TEETH * 2 + 1 }, (_, x) => `${x},${x % 2}`).join(' ');

/** A payment, drawn as the slip that a register prints. */
export function Slip({ payment }: { payment: Payment }) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const styles = useStyles();
  const { colors } = useTheme();
  const { legalName } = useInsurer();

  return (
    <View>
      <View style={styles.paper}>
        <Stack align="center" gap="xs">
          <Text variant="label" color="inkMuted" center>
            {legalName}
          </Text>
          <LargeFigure center>{format.money(payment.amount)}</LargeFigure>
          <Inline>
            <PaymentBadge payment={payment} />
          </Inline>
        </Stack>
        <Divider dashed />
        <KeyValue label={t('policy')} value={payment.policyNumber} />
        <KeyValue label={t('method')} value={describeInstrument(payment, language)} />
        <KeyValue label={t('date')} value={format.instant(payment.createdAt)} />
        {Number(payment.partRefunded) > 0 && (
          <KeyValue label={t('partRefunded')} value={format.money(payment.partRefunded)} />
        )}
        {payment.reversedAt ? (
          <KeyValue label={t('reversed')} value={format.instant(payment.reversedAt)} />
        ) : null}
        <Divider dashed />
        <KeyValue label={t('reference')} value={payment.reference} />
      </View>
      <View aria-hidden>
        <Svg width="100%" height={8} viewBox={`0 0 ${TEETH * 2} 1.1`} preserveAspectRatio="none">
          <Polyline
            points={TORN_EDGE}
            fill={colors.surface}
            stroke={colors.line}
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  paper: {
    padding: space.lg,
    gap: space.md,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
