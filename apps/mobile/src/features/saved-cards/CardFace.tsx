import { formatDate } from '@insurance/domain/dates';
import { cardLines, cardWord } from '@insurance/domain/id-card';
import { View } from 'react-native';
import { useLanguage } from '../../services/i18n';
import { Divider, Heading, Inline, makeStyles, Paper, radius, space, Stack, Text } from '../../ui';
import { StandingBadge } from './StandingBadge';
import type { IdCard } from './store';

interface Props {
  card: IdCard;
  /** For reading at arm's length. */
  large?: boolean;
}

/** A card drawn from its data, dark on white in either theme. */
export function CardFace(props: Props) {
  return (
    <Paper>
      <Face {...props} />
    </Paper>
  );
}

function Face({ card, large }: Props) {
  const styles = useStyles();
  const language = useLanguage();
  const { insurer, insured, vehicle } = card;

  const fact = (label: string, value: string, detail?: string) => (
    <View accessible style={styles.fact}>
      <Text variant="caption" color="inkMuted">
        {label}
      </Text>
      <Text variant={large ? 'title' : 'heading'} selectable>
        {value}
      </Text>
      {detail ? (
        <Text variant={large ? 'strong' : 'body'} selectable>
          {detail}
        </Text>
      ) : null}
    </View>
  );
  const dated = (day: 'effective' | 'expires') =>
    fact(
      cardWord(day, language),
      formatDate(card[day], 'en'),
      language === 'en' ? undefined : formatDate(card[day], language),
    );

  return (
    <View style={styles.card}>
      <View style={styles.top}>
        <Heading variant="action" color="onSign">
          {`${card.stateName}\n${cardWord('title', language)}`}
        </Heading>
        <Text variant="caption" color="onSign">
          {`${insurer.legalName}\nNAIC ${insurer.naic}`}
        </Text>
      </View>
      <Stack style={styles.body}>
        <StandingBadge card={card} />
        {fact(cardWord('policyNumber', language), card.policyNumber)}
        <Inline wrap align="flex-start">
          {dated('effective')}
          {dated('expires')}
        </Inline>
        <Divider dashed />
        {fact(cardWord('vehicle', language), vehicle.name, `VIN ${vehicle.vin}`)}
        {fact(cardWord('insured', language), insured.name, insured.address)}
      </Stack>
      <View style={styles.bottom}>
        <Text variant="label" selectable>
          {cardWord('claims', language)}: {insurer.claimsPhone}
        </Text>
        <Text variant="caption" color="inkMuted">
          {cardLines((reader) => card.notice[reader], language).join('\n')}
        </Text>
      </View>
    </View>
  );
}

const INNER_CORNER = radius.plate - 3;

const useStyles = makeStyles(({ colors }) => ({
  card: {
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.plate,
    borderColor: colors.sign,
    backgroundColor: colors.surface,
  },
  top: {
    padding: space.md,
    borderTopLeftRadius: INNER_CORNER,
    borderTopRightRadius: INNER_CORNER,
    backgroundColor: colors.sign,
  },
  body: { padding: space.md },
  fact: { flexGrow: 1, maxWidth: '100%' },
  bottom: {
    padding: space.md,
    borderBottomLeftRadius: INNER_CORNER,
    borderBottomRightRadius: INNER_CORNER,
    backgroundColor: colors.ground,
  },
}));
