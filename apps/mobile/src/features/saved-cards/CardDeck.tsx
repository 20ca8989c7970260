import { cardFilename, inShowingOrder, standingOf } from '@insurance/domain/id-card';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import Maximize from 'lucide-react-native/icons/maximize';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useLanguage } from '../../services/i18n';
import { useAppNavigation } from '../../services/navigation';
import {
  Arriving,
  Button,
  Choice,
  ErrorNotice,
  PdfButton,
  PdfView,
  QueryView,
  Screen,
  SideBySide,
  Stack,
} from '../../ui';
import { cardPdfQuery, loadCardPdf } from './card-pdf';
import { CardFace } from './CardFace';
import { handOver } from './hand-over';
import { StandingBadge } from './StandingBadge';
import type { IdCard } from './store';
import { useT } from './strings';
import { useToday } from './today';
import { VehiclePicker } from './VehiclePicker';

const STATE_FORM_HEIGHT = 440;

interface Props {
  /** At least one. */
  cards: IdCard[];
  /** The vehicle to show first. */
  vehicleId?: string;
  above: ReactNode;
  /** A button to stand beside the one for full screen. */
  beside?: ReactNode;
  below: (card: IdCard) => ReactNode;
}

/** A screen that shows one card at a time, starting with one that is in force. */
export function CardDeck({ cards, vehicleId: firstId, above, beside, below }: Props) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const client = useQueryClient();
  const today = useToday();
  const [chosenId, setChosenId] = useState<string>();

  const fullScreen = useMutation({
    async mutationFn(card: IdCard) {
      const pdf = card.form === 'state' ? await client.fetchQuery(cardPdfQuery(card)) : undefined;
      handOver(navigation, { card, pdf });
    },
  });

  const ordered = inShowingOrder(cards, today);
  const card =
    ordered.find(({ id }) => id === chosenId) ??
    ordered.find(({ vehicleId }) => vehicleId === firstId) ??
    ordered[0];
  if (!card) return null;

  const ofVehicle = ordered.filter(({ vehicleId }) => vehicleId === card.vehicleId);
  const firstOfEachVehicle = ordered.filter(
    (each) => each === ordered.find(({ vehicleId }) => vehicleId === each.vehicleId),
  );

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={fullScreen.error} />
          <SideBySide>
            {beside}
            <Button
              icon={beside ? undefined : Maximize}
              label={t('fullScreen')}
              onPress={() => fullScreen.mutate(card)}
            />
          </SideBySide>
        </>
      }
    >
      <Stack gap="sm">
        {above}
        <VehiclePicker
          options={firstOfEachVehicle.map(({ id, vehicle }) => ({
            value: id,
            label: vehicle.name,
          }))}
          value={ofVehicle[0]?.id}
          onChange={setChosenId}
        />
        {card.form === 'state' ? <StateForm key={card.id} card={card} /> : <CardFace card={card} />}
      </Stack>
      <Arriving>
        {ofVehicle.length > 1 && (
          <Choice
            label={t('whichTerm')}
            options={ofVehicle.map((each) => ({
              value: each.id,
              label: t(`standings.${standingOf(each, today)}`),
              detail: `${format.date(each.effective)} – ${format.date(each.expires)}`,
            }))}
            value={card.id}
            onChange={setChosenId}
          />
        )}
        <PdfButton
          key={`pdf ${card.id}`}
          filename={cardFilename(card.vehicle.name, language)}
          load={() => loadCardPdf(card)}
        />
        {below(card)}
      </Arriving>
    </Screen>
  );
}

/** A state's own form is shown as the insurer supplied it, barcode and all. */
function StateForm({ card }: { card: IdCard }) {
  const pdf = useQuery(cardPdfQuery(card));
  return (
    <>
      <StandingBadge card={card} />
      <QueryView query={pdf}>
        {(bytes) => (
          <View style={{ height: STATE_FORM_HEIGHT }}>
            <PdfView bytes={bytes} title={card.vehicle.name} />
          </View>
        )}
      </QueryView>
    </>
  );
}
