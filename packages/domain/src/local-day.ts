import { dateIn, type CalendarDate } from './dates';
import type { StateCode } from './states';

/** A state that spans two zones has the one that most of its people live in. The rest are Eastern. */
const statesByZone = {
  'America/Puerto_Rico': 'PR VI',
  'America/Chicago': 'AL AR IA IL KS LA MN MO MS ND NE OK SD TN TX WI',
  'America/Denver': 'CO ID MT NM UT WY',
  'America/Phoenix': 'AZ',
  'America/Los_Angeles': 'CA NV OR WA',
  'America/Anchorage': 'AK',
  'Pacific/Honolulu': 'HI',
  'Pacific/Pago_Pago': 'AS',
  'Pacific/Guam': 'GU MP',
};

/** The day that it is at a policy's address: an evening in Hawaii is the next day in New York. */
export function todayIn(state: StateCode, now = new Date()): CalendarDate {
  const zone = Object.entries(statesByZone).find(([, states]) => states.split(' ').includes(state));
  return dateIn(zone?.[0] ?? 'America/New_York', now);
}
