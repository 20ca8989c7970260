import type { en } from './en';

export const es: typeof en = {
  take: 'Tomar foto',
  add: 'Agregar fotos',
  refusedTitle: 'Sin acceso a la cámara o a las fotos',
  photo: 'Foto {{number}} de {{total}}',
  pending: 'Pendiente',
  previous: 'Foto anterior',
  next: 'Foto siguiente',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  remove: 'Quitar foto',
};
