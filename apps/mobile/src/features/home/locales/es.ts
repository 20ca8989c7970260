import type { en } from './en';

export const es: typeof en = {
  tiles: {
    signIn: 'Iniciar sesión',
    expressPay: 'Pago exprés',
    roadside: 'Asistencia vial',
    accidentHelp: 'Ayuda en accidentes',
    reportClaim: 'Reportar reclamo',
    repair: 'Buscar taller',
    glass: 'Reparar vidrios',
    rental: 'Auto de alquiler',
    agent: 'Buscar agente',
  },
  signInFor: 'Sus tarjetas, facturas y pólizas',
  demo: '{{insurer}} es ficticia. Aquí no hay seguros ni dinero reales.',
  talk: 'Hable con una persona',
  otherLanguage: 'English',
};
