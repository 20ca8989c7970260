import type { en } from './en';

export const es: typeof en = {
  greeting: 'Hola, {{name}}',
  idCard: 'Tarjeta del seguro',
  pay: 'Pagar',
  policies: 'Sus pólizas',
  noPolicies: 'Aún no hay pólizas',
  noPoliciesHelp: 'Si esperaba ver alguna, llámenos.',
  help: 'Ayuda en el camino',
  claims: 'Reclamos',
  account: 'Su cuenta',
  changes: 'Cambios en la póliza',
  documents: 'Documentos',
  feedback: 'Comentarios',
  settings: 'Ajustes',
};
