export { LocateButton } from './LocateButton';
export { LocationField } from './LocationField';
export { geocode, useLocalityNear, useStateOf } from './queries';
export { useLocate } from './use-locate';
