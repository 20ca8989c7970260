import { dateIn } from '@insurance/domain/dates';
import { useSyncExternalStore } from 'react';
import { onForeground } from '../../services/foreground';

/** The day where the driver is. A card can stay open in the background past its last day. */
export const useToday = () => useSyncExternalStore(onForeground, () => dateIn());
