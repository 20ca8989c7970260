import type { Catalogue } from './catalogue';

export const staffProblems = {
  authenticator_code_required: {
    status: 401,
    en: 'Enter the code from your authenticator app.',
    es: 'Escriba el código de su aplicación de autenticación.',
  },
  authenticator_code_format: {
    status: 422,
    en: 'Enter the 6 digits from your authenticator app.',
    es: 'Escriba los 6 dígitos de su aplicación de autenticación.',
  },
  authenticator_code_wrong: {
    status: 422,
    en: 'That code is wrong or has been used. Wait for the next one.',
    es: 'Ese código es incorrecto o ya se usó. Espere al siguiente.',
  },
  authenticator_missing: {
    status: 403,
    en: 'Your account has no authenticator. Ask an admin for a new invitation.',
    es: 'Su cuenta no tiene autenticador. Pida una nueva invitación a un administrador.',
  },
  invitation_dead: {
    status: 404,
    en: 'This invitation has expired or has been used. Ask an admin for a new one.',
    es: 'Esta invitación venció o ya se usó. Pida otra a un administrador.',
  },
  staff_email_taken: {
    status: 409,
    en: 'That email already has an account.',
    es: 'Ese correo ya tiene una cuenta.',
  },
  staff_own_account: {
    status: 409,
    en: 'Ask another admin to do this to your own account.',
    es: 'Pida a otro administrador que haga esto con su propia cuenta.',
  },
  staff_demo_account: {
    status: 409,
    en: "The demo's own sign-ins must keep working. Invite someone, and try it on them.",
    es: 'Los accesos de la demostración deben seguir funcionando. Invite a alguien y pruébelo con esa persona.',
  },
} as const satisfies Catalogue;
