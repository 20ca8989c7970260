import type { en } from './en';

export const es: typeof en = {
  greeting: 'Hola, {{name}}',
  idCard: 'Tarjeta de seguro',
  pay: 'Pagar',
  policies: 'Sus pólizas',
  noPolicies: 'Aún no hay pólizas',
  noPoliciesHelp: 'Si esperaba ver alguna, llámenos.',
  help: 'Ayuda en el camino',
  claims: 'Reclamos',
  account: 'Su cuenta',
  changes: 'Cambios a la póliza',
  documents: 'Documentos',
  paymentMethods: 'Métodos de pago',
  feedback: 'Su opinión',
  settings: 'Configuración',
};
