import { modelName, osName } from 'expo-device';

/** For the list of signed-in devices. The model, since the name that people give is personal. */
export const deviceName = (): string => modelName ?? osName ?? '';
