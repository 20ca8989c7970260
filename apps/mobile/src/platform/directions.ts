import type { Position } from '@insurance/domain/geo';
import { Platform } from 'react-native';

/** A link that opens the device's own maps app, or in a browser a map site. */
export function directionsUrl({ lat, lng }: Position): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}
