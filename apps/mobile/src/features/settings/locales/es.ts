import type { en } from './en';

export const es: typeof en = {
  signIn: 'Iniciar sesión',
  security: 'Seguridad',
  changePassword: 'Cambiar contraseña',
  paymentMethods: 'Métodos de pago',
  devices: 'Dispositivos conectados',
  deleteAccount: 'Eliminar cuenta',
  version: 'Versión {{version}}',
  language: { title: 'Idioma', device: 'El de este dispositivo' },
  notices: {
    title: 'Avisos',
    notifications: 'Notificaciones',
    notificationsDetail: 'Novedades de reclamos, mensajes de su ajustador y pagos.',
    reminders: 'Recordatorios de pago',
    remindersDetail: 'Un aviso unos días antes de que venza una factura.',
  },
  device: {
    intro: 'Cierre la sesión de cualquier dispositivo que no reconozca o que ya no tenga.',
    unnamed: 'Dispositivo sin nombre',
    current: 'Este dispositivo',
    biometrics: 'Con biometría',
    lastUsed: 'Último uso: {{when}}',
    signOut: 'Cerrar sesión',
    signOutNamed: 'Cerrar sesión en {{name}}',
    confirm: '¿Cerrar sesión en {{name}}?',
    confirmHelp:
      'Necesitará su contraseña para volver a entrar y dejará de recibir notificaciones.',
    signedOut: 'Se cerró la sesión en {{name}}.',
  },
  password: {
    current: 'Contraseña actual',
    new: 'Contraseña nueva',
    hint: 'Al menos {{shortest}} caracteres. Unas palabras sin relación funcionan bien.',
    save: 'Cambiar contraseña',
    changed: 'Contraseña cambiada',
    othersOut: 'Se cerró la sesión en sus otros dispositivos.',
    done: 'Listo',
  },
  deletion: {
    goes: 'Qué se elimina',
    goesDetail:
      'Su acceso, su configuración y lo que la aplicación guarda en este dispositivo, incluidas las tarjetas de seguro.',
    stays: 'Qué se conserva',
    staysDetail:
      'Su seguro. Las pólizas, las facturas, los reclamos, el pago automático y la entrega sin papel siguen igual, y conservamos sus registros. Para cancelar una póliza, llámenos.',
    again: 'Puede activar otra cuenta cuando quiera.',
    password: 'Su contraseña',
    action: 'Eliminar mi cuenta',
    confirm: '¿Eliminar su cuenta?',
    confirmHelp: 'Se cerrará su sesión en todos los dispositivos.',
  },
};
