import { CODE_MINUTES } from '@insurance/domain/credentials';

// A subject shows on a locked phone, so a code goes only in the text.
export const letters = {
  activation: (code: string) => ({
    en: {
      subject: 'Activate your account',
      text: `Your activation code is ${code}.\n\nEnter it in the app within ${CODE_MINUTES} minutes. We will never ask you for it.\n\nIf you did not ask for a code, there is nothing to do.`,
    },
    es: {
      subject: 'Active su cuenta',
      text: `Su código de activación es ${code}.\n\nEscríbalo en la aplicación en un plazo de ${CODE_MINUTES} minutos. Nunca se lo pediremos.\n\nSi no pidió un código, no tiene que hacer nada.`,
    },
  }),

  reset: (code: string) => ({
    en: {
      subject: 'Reset your password',
      text: `Your code to reset your password is ${code}.\n\nEnter it in the app within ${CODE_MINUTES} minutes. We will never ask you for it.\n\nIf you did not ask for a code, your password stays as it is.`,
    },
    es: {
      subject: 'Restablezca su contraseña',
      text: `Su código para restablecer la contraseña es ${code}.\n\nEscríbalo en la aplicación en un plazo de ${CODE_MINUTES} minutos. Nunca se lo pediremos.\n\nSi no pidió un código, su contraseña sigue igual.`,
    },
  }),

  emailTaken: {
    en: {
      subject: 'We could not activate your account',
      text: 'Someone asked to activate an account for a policy that has this email address. The address already belongs to another account, so please call us to sort it out.',
    },
    es: {
      subject: 'No pudimos activar su cuenta',
      text: 'Alguien pidió activar una cuenta para una póliza que tiene este correo. La dirección ya pertenece a otra cuenta; llámenos para resolverlo.',
    },
  },

  passwordChanged: {
    en: {
      subject: 'Your password was changed',
      text: 'Your account has a new password, and your other devices have been signed out.\n\nIf you did not do this, call us at once.',
    },
    es: {
      subject: 'Su contraseña cambió',
      text: 'Su cuenta tiene una contraseña nueva y se cerró la sesión en sus otros dispositivos.\n\nSi no fue usted, llámenos de inmediato.',
    },
  },

  deleted: {
    en: {
      subject: 'Your online account was deleted',
      text: 'Your online account is gone. Your insurance is not affected: your policies, bills and claims go on as before.\n\nYou can activate a new account in the app at any time. If you did not do this, call us at once.',
    },
    es: {
      subject: 'Su cuenta en línea se eliminó',
      text: 'Su cuenta en línea ya no existe. Su seguro no cambia: sus pólizas, facturas y reclamos siguen como antes.\n\nPuede activar otra cuenta en la aplicación cuando quiera. Si no fue usted, llámenos de inmediato.',
    },
  },
};
