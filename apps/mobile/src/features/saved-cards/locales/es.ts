import type { en } from './en';

export const es: typeof en = {
  show: 'Mostrar tarjeta guardada',
  savedCopy: 'Copia guardada, actualizada el {{date}}',
  expired: 'Vencida',
  starts: 'Empieza el {{date}}',
  whichVehicle: 'Vehículo',
  whichTerm: 'Tarjetas de este vehículo',
  standings: {
    inForce: 'Tarjeta actual',
    upcoming: 'Próxima tarjeta',
    expired: 'Tarjeta anterior',
  },
  fullScreen: 'Pantalla completa',
  leaveFullScreen: 'Cerrar pantalla completa',
  proof: 'Comprobante de seguro',
  none: 'No hay tarjetas guardadas',
  howToSave: 'Guarde su tarjeta en este dispositivo y se abrirá aquí sin señal ni contraseña.',
  withdrawn: 'Su tarjeta guardada se retiró porque cambió la póliza o el vehículo.',
  openCards: 'Ir a mis tarjetas',
  keepAtSignOut: 'Conservar mis tarjetas de seguro en este dispositivo',
  remove: {
    action: 'Quitar del dispositivo',
    question: '¿Quitar las tarjetas guardadas?',
    consequence: 'Para volver a mostrar las tarjetas de esta póliza tendrá que iniciar sesión.',
    confirm: 'Quitar',
  },
};
