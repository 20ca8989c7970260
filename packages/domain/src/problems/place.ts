import type { Catalogue } from './catalogue';

export const placeProblems = {
  zip_unknown: {
    status: 404,
    en: 'We do not know that ZIP code. Check it, or enter a town and state.',
    es: 'No conocemos ese código postal. Revíselo o escriba una ciudad y un estado.',
  },
  zip_military: {
    status: 404,
    en: 'A military ZIP code has no place on the map. Enter a nearby town and state.',
    es: 'Un código postal militar no tiene un lugar en el mapa. Escriba una ciudad cercana y su estado.',
  },
  town_unknown: {
    status: 404,
    en: 'We could not find that place. Enter a ZIP code, or a town and state, like Hartford, CT.',
    es: 'No encontramos ese lugar. Escriba un código postal, o una ciudad y un estado, como Hartford, CT.',
  },
  location_required: {
    status: 422,
    en: 'Tell us where, by your current position or an address.',
    es: 'Indique dónde, con su ubicación actual o una dirección.',
  },
} as const satisfies Catalogue;
