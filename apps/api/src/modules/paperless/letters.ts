import type { Insurer } from '@insurance/domain/insurer';

export const letters = {
  /** The customer's own copy of what they agreed to. */
  agreed: ({ text, version }: Insurer['paperlessConsent']) => ({
    en: {
      subject: 'Paperless delivery is on',
      text: `We will write to this address when your policy has a new document. These are the terms that you agreed to (version ${version}):\n\n${text.en}`,
    },
    es: {
      subject: 'La entrega sin papel está activada',
      text: `Le escribiremos a esta dirección cuando su póliza tenga un nuevo documento. Estas son las condiciones que aceptó (versión ${version}):\n\n${text.es}`,
    },
  }),

  emailChanged: {
    en: {
      subject: 'Your delivery email was changed',
      text: 'Notices of new policy documents now go to another email address.\n\nIf you did not do this, call us at once.',
    },
    es: {
      subject: 'Su correo de entrega cambió',
      text: 'Los avisos de nuevos documentos de su póliza ahora van a otra dirección de correo.\n\nSi no fue usted, llámenos de inmediato.',
    },
  },
};
