import type { Fix } from '@insurance/domain/geo';
import * as Location from 'expo-location';

/** Asks for permission if need be, then for a position. Under a roof, the answer may never come. */
export async function readPosition(): Promise<Fix | 'denied' | 'unavailable'> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
  } catch {
    return 'unavailable';
  }
}
