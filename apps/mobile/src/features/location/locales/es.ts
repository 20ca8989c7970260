import type { en } from './en';

export const es: typeof en = {
  useCurrent: 'Usar mi ubicación actual',
  locating: 'Buscando su ubicación…',
  current: 'Su ubicación actual',
  near: 'Cerca de {{town}}',
  rough: 'Puede tener un error de {{feet}} pies; agregue un punto de referencia.',
  change: 'Cambiar',
  changeLocation: 'Cambiar la ubicación',
  denied: 'La ubicación está desactivada para esta aplicación',
  unavailable: 'No pudimos obtener su ubicación',
  typeInstead: 'Escriba una dirección o un código postal.',
  address: 'Dirección o código postal',
  addressHint: 'Basta con una calle y una ciudad.',
  landmark: 'Punto de referencia (opcional)',
  landmarkHint: 'Una salida, un cruce o una tienda cercana.',
};
