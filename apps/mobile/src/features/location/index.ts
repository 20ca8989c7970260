export { LocateNotice } from './LocateNotice';
export { LocationField } from './LocationField';
export { geocode, useLocalityNear, useStateOf } from './queries';
export { useLocate } from './use-locate';
