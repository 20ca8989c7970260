import type { Fix } from '@insurance/domain/geo';
import { formatPosition, type Whereabouts } from '@insurance/domain/location';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { Ref } from 'react';
import type { TextInput } from 'react-native';
import { Button, List, Row, Stack, TextField, useAnnouncement } from '../../ui';
import { LocateButton } from './LocateButton';
import { useLocalityNear } from './queries';
import { useT } from './strings';
import { useLocate } from './use-locate';

const FEET_PER_METER = 3.281;
/** Past this, a driver would not find the car by its position alone. */
const ROUGH_M = 150;

interface LocationFieldProps {
  value: Whereabouts;
  onChange: (value: Whereabouts) => void;
  error?: string;
  /** Asks for the device's position without waiting for a tap. */
  locateAtOnce?: boolean;
  /** Gets the address field, so that a form can focus it. */
  focusOnError?: Ref<TextInput>;
}

/** Where something is: at the device's position, or at a typed address. It needs no network. */
export function LocationField(props: LocationFieldProps) {
  const { value, onChange, error, locateAtOnce = false, focusOnError } = props;
  const t = useT();
  const { status, locate, abandon } = useLocate(
    (position) => onChange({ ...value, position }),
    locateAtOnce && !value.position && !value.address,
  );

  return (
    <Stack>
      {value.position ? (
        <CurrentPosition
          position={value.position}
          onDiscard={() => onChange({ ...value, position: null })}
        />
      ) : (
        <>
          <LocateButton status={status} locate={locate} />
          <TextField
            ref={focusOnError}
            label={t('address')}
            hint={t('addressHint')}
            error={error}
            autoComplete="off"
            maxLength={200}
            value={value.address}
            onChangeText={(address) => {
              abandon();
              onChange({ ...value, address });
            }}
          />
        </>
      )}
      <TextField
        label={t('landmark')}
        hint={t('landmarkHint')}
        maxLength={200}
        value={value.landmark}
        onChangeText={(landmark) => onChange({ ...value, landmark })}
      />
    </Stack>
  );
}

function CurrentPosition({ position, onDiscard }: { position: Fix; onDiscard: () => void }) {
  const t = useT();
  const near = useLocalityNear(position);
  const { accuracyM } = position;
  useAnnouncement(t('current'));

  const lines = [
    near ? t('near', { town: `${near.city}, ${near.state}` }) : formatPosition(position),
  ];
  if (accuracyM !== null && accuracyM > ROUGH_M) {
    lines.push(t('rough', { feet: Math.round((accuracyM * FEET_PER_METER) / 100) * 100 }));
  }
  return (
    <List>
      <Row
        icon={LocateFixed}
        title={t('current')}
        detail={lines.join('\n')}
        trailing={
          <Button
            compact
            kind="plain"
            label={t('change')}
            aria-label={t('changeLocation')}
            onPress={onDiscard}
          />
        }
      />
    </List>
  );
}
