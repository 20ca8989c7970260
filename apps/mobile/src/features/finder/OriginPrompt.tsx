import { ApiError, type Schemas } from '@insurance/api-client';
import type { PlaceKind } from '@insurance/domain/place';
import { useMutation } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useDescribeError } from '../../services/errors';
import { useOnline } from '../../services/online';
import {
  Button,
  ErrorNotice,
  Heading,
  List,
  OfflineNotice,
  Row,
  Screen,
  Section,
  TextField,
  useAnnouncement,
} from '../../ui';
import { geocode, LocateButton, useLocate } from '../location';
import type { Origin } from './origin';
import { useT } from './strings';

interface OriginPromptProps {
  kind: PlaceKind;
  onFound: (origin: Origin) => void;
  /** Geocoding itself is down, as opposed to not knowing the place. */
  onLookupFailed: () => void;
  /** Given when there are results to go back to. */
  onCancel?: () => void;
}

const isAboutTheText = (error: unknown) => error instanceof ApiError && !error.isTemporary;

export function OriginPrompt({ kind, onFound, onLookupFailed, onCancel }: OriginPromptProps) {
  const t = useT();
  const describeError = useDescribeError();
  const online = useOnline();
  const [typed, setTyped] = useState('');
  const [isMissing, setIsMissing] = useState(false);
  const locating = useLocate(({ lat, lng }) => onFound({ lat, lng, source: 'device' }), !onCancel);
  const lookup = useMutation({ mutationFn: geocode });

  const choose = ({ lat, lng, label }: Schemas['Locality']) =>
    onFound({ lat, lng, source: { label } });

  function submit() {
    setIsMissing(!typed.trim());
    if (!typed.trim()) return;
    lookup.mutate(typed, {
      onSuccess: (found) => found.candidates.length === 0 && choose(found),
      onError: (error) => isAboutTheText(error) || onLookupFailed(),
    });
  }

  const refusal = isAboutTheText(lookup.error) ? describeError(lookup.error) : undefined;
  const candidates = lookup.data?.candidates ?? [];
  useAnnouncement(candidates.length > 0 ? t('whichOne') : undefined);

  return (
    <Screen
      footer={<Button icon={Search} label={t('search')} busy={lookup.isPending} onPress={submit} />}
    >
      <Heading variant="title">{t(`ask.${kind}`)}</Heading>
      {online ? <ErrorNotice error={refusal ? null : lookup.error} /> : <OfflineNotice />}
      <TextField
        label={t('where')}
        hint={t('whereHint')}
        error={isMissing ? t('whereMissing') : refusal}
        autoComplete="postal-code"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        value={typed}
        onChangeText={(text) => {
          locating.abandon();
          lookup.reset();
          setIsMissing(false);
          setTyped(text);
        }}
        onSubmitEditing={submit}
      />
      {candidates.length > 0 && (
        <Section title={t('whichOne')}>
          <List>
            {candidates.map((town) => (
              <Row key={town.label} icon={MapPin} title={town.label} onPress={() => choose(town)} />
            ))}
          </List>
        </Section>
      )}
      <LocateButton {...locating} />
      {onCancel && <Button kind="plain" label={t('backToResults')} onPress={onCancel} />}
    </Screen>
  );
}
