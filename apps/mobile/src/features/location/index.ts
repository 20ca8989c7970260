export { LocateButton } from './LocateButton';
export { LocationField } from './LocationField';
export { geocode, useStateOf } from './queries';
export { useLocate } from './use-locate';
