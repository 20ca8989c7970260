import type { en } from './en';

export const es: typeof en = {
  policy: 'Póliza',
  paperTitle: 'Su tarjeta es de papel',
  notAvailable:
    'La tarjeta digital no está disponible en su estado; se le envió una de papel por correo.',
  notActive: 'Esta póliza no está activa',
  lapsed: 'La póliza {{number}} caducó, por lo que no tiene tarjeta. Llámenos antes de conducir.',
  cancelled:
    'La póliza {{number}} se canceló, por lo que no tiene tarjeta. Llámenos antes de conducir.',
  noCard: 'No hay tarjeta que mostrar',
  noAutoPolicy: 'Las tarjetas vienen con una póliza de auto, y esta cuenta no tiene ninguna.',
  noVehicle: 'No nos consta ningún vehículo asegurado en esta póliza. Llámenos si es un error.',
  save: 'Guardar en el dispositivo',
  saved: 'Guardada en este dispositivo',
  savedMeans: 'Quien tenga este dispositivo puede abrir la tarjeta, sin señal ni contraseña.',
  addToHomeScreen: 'Agregue esta página a su pantalla de inicio para que el navegador la conserve.',
  offer: {
    title: '¿Y si le detiene la policía?',
    body: 'Una tarjeta guardada se abre con un toque, sin señal ni contraseña.',
    notNow: 'Ahora no',
  },
};
