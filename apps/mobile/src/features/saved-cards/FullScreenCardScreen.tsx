import { StatusBar } from 'expo-status-bar';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBrightScreen } from '../../platform/bright-screen';
import type { ScreenProps } from '../../services/navigation';
import { useSession } from '../../services/session';
import { Button, Heading, makeStyles, Paper, PdfView, Screen, space, Stack } from '../../ui';
import { CardFace } from './CardFace';
import { handedCard, takeBack, type HandedCard } from './hand-over';
import { StandingBadge } from './StandingBadge';
import { useT } from './strings';

export function FullScreenCardScreen({ navigation }: ScreenProps<'FullScreenCard'>) {
  const [handed] = useState(handedCard);

  useEffect(() => {
    // After a reload there is no card in memory, but there may be a saved one.
    if (!handed) navigation.replace('SavedCards');
    return takeBack;
  }, [handed, navigation]);

  if (!handed) return null;
  return (
    <Paper>
      <BrightCard {...handed} onLeave={() => navigation.goBack()} />
    </Paper>
  );
}

function BrightCard({ card, pdf, onLeave }: HandedCard & { onLeave: () => void }) {
  const t = useT();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const locked = useSession(({ status }) => status === 'locked');
  useBrightScreen();

  const title = (
    <Stack gap="xs" style={pdf && styles.padded}>
      <Heading level={1} center>
        {t('proof')}
      </Heading>
      {pdf && <StandingBadge card={card} />}
    </Stack>
  );

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <StatusBar hidden />
      <Screen
        fill={Boolean(pdf)}
        footer={
          <Button
            kind="secondary"
            icon={locked ? Lock : undefined}
            label={t('leaveFullScreen')}
            onPress={onLeave}
          />
        }
      >
        {title}
        {pdf ? <PdfView bytes={pdf} title={card.vehicle.name} /> : <CardFace large card={card} />}
      </Screen>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.ground },
  padded: { padding: space.md },
}));
