import { View } from 'react-native';
import type { ScreenProps } from '../../services/navigation';
import {
  Button,
  CallButton,
  Heading,
  Inline,
  makeStyles,
  Notice,
  radius,
  Screen,
  Stack,
  Text,
} from '../../ui';
import { guideList } from './guide-list';
import { useGuides } from './guides';
import { useT } from './strings';

export function GuideScreen({ route, navigation }: ScreenProps<'Guide'>) {
  const t = useT();
  const styles = useStyles();
  // An address can name any guide.
  const name = guideList.find((guide) => guide.name === route.params.name)?.name ?? 'crash';
  const { title, warning, steps } = useGuides()[name];

  const footer =
    name === 'breakdown' ? (
      <Button label={t('roadside')} onPress={() => navigation.navigate('Roadside')} />
    ) : (
      <Button label={t('report')} onPress={() => navigation.navigate('ReportClaim')} />
    );

  return (
    <Screen footer={footer}>
      <Heading variant="title">{title}</Heading>
      <Notice quiet tone="warning" message={warning}>
        <CallButton kind="caution" phone="911" label={t('call911')} />
      </Notice>
      <Stack role="list" gap="xl">
        {steps.map((step, index) => (
          <Inline key={step.title} role="listitem" align="flex-start">
            <View aria-hidden style={styles.marker}>
              <Text variant="action" color="onSign">
                {index + 1}
              </Text>
            </View>
            <Stack grow gap="xs">
              <Heading level={3} variant="action" style={styles.title}>
                {step.title}
              </Heading>
              <Text>{step.text}</Text>
            </Stack>
          </Inline>
        ))}
      </Stack>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  marker: {
    minWidth: 30,
    paddingTop: 6,
    paddingBottom: 2,
    alignItems: 'center',
    borderRadius: radius.badge,
    backgroundColor: colors.sign,
  },
  title: { paddingTop: 6 },
}));
