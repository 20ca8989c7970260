import { useWindowDimensions } from 'react-native';
import { Choice, type Option } from '../../ui';
import { Select } from '../../ui/form/Select';
import { useT } from './strings';

/** In a narrower window, measured in text of the usual size, two cars do not fit side by side. */
const NARROWEST_WITH_BOTH = 375;

interface Props {
  options: Option<string>[];
  value: string | undefined;
  onChange: (value: string) => void;
}

/** One line however many cars there are, so that the card under it stays in view. */
export function VehiclePicker(props: Props) {
  const t = useT();
  const { width, fontScale } = useWindowDimensions();
  const count = props.options.length;

  if (count < 2) return null;
  if (count === 2 && width / fontScale >= NARROWEST_WITH_BOTH) {
    return <Choice segmented hideLabel label={t('whichVehicle')} {...props} />;
  }
  return <Select hideLabel label={t('whichVehicle')} {...props} />;
}
