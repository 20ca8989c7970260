import type { en } from './en';

export const es: typeof en = {
  kind: 'Tipo',
  kinds: {
    plain: { card: 'Tarjeta', bank: 'Cuenta bancaria' },
    new: { card: 'Tarjeta nueva', bank: 'Cuenta bancaria nueva' },
  },
  card: {
    details: 'Datos de la tarjeta',
    private: 'Van directamente a nuestro procesador de pagos. Nosotros nunca los vemos.',
    number: 'Número de tarjeta',
    expiry: 'Vencimiento',
    expiryPattern: 'MM/AA',
    code: 'Código de seguridad',
  },
  bank: {
    holder: 'Titular de la cuenta',
    type: 'Tipo de cuenta',
    checking: 'De cheques',
    savings: 'De ahorros',
    routing: 'Número de ruta',
    routingHint: '9 dígitos, abajo a la izquierda en un cheque',
    number: 'Número de cuenta',
    again: 'Repita el número de cuenta',
    login:
      'A continuación iniciará sesión en su banco, en una ventana segura, para confirmar la cuenta. Nunca vemos su contraseña.',
  },
  processorUnreachable:
    'No podemos comunicarnos con nuestro servicio de pagos. Revise su conexión.',
  tryAgain: 'Reintentar',

  none: 'No hay métodos de pago guardados',
  noneHelp:
    'Guarde una tarjeta o cuenta bancaria para pagar en pocos toques o activar el pago automático.',
  whatWeKeep:
    'Solo guardamos la marca, los últimos cuatro dígitos y el vencimiento. Nuestro procesador de pagos guarda el resto.',
  add: 'Agregar un método de pago',
  save: { card: 'Guardar tarjeta', bank: 'Aceptar y guardar' },
  notSaved: 'No se guardó.',
  notConfirmed: 'Su banco no lo ha confirmado. Vuelva a intentarlo.',
  done: 'Listo',
  name: 'Apodo (opcional)',
  nameHint: 'Por ejemplo, “Cuenta conjunta”',
  saveName: 'Guardar apodo',
  makeDefault: 'Usar como principal',
  remove: 'Eliminar',
  removeQuestion: '¿Eliminar este método de pago? Los pagos ya hechos con él no cambian.',
  removeYes: 'Sí, eliminarlo',
  keep: 'Conservarlo',
  needsVerifying: 'Aún sin verificar',
  expiry: {
    valid: 'Vence en {{month}}',
    expiring: 'Vence en {{month}}',
    expired: 'Venció en {{month}}',
  },
  badges: {
    default: 'Principal',
    verify: 'Verificar',
    expiring: 'Vence pronto',
    expired: 'Vencida',
  },
  warning: {
    expiring: 'Su {{card}} vence al final de {{month}}.',
    expired: 'Su {{card}} está vencida.',
    action: 'Actualizar métodos de pago',
  },
  verify: {
    how: 'Cómo verificarla',
    login: 'Iniciar sesión en mi banco',
    loginDetail: 'Lista al instante',
    typed: 'Escribir los números de la cuenta',
    typedDetail: 'Lista en 1 o 2 días hábiles',
    next: 'Falta un paso',
    wait: 'Un depósito pequeño llegará a esta cuenta en 1 o 2 días hábiles. Entonces abra la cuenta en Métodos de pago y escriba lo que muestre su estado de cuenta.',
    help: 'Busque en su estado de cuenta un depósito nuestro con un código que empieza con SM, o dos depósitos pequeños.',
    proof: 'Código, o los dos montos',
    action: 'Verificar cuenta',
  },
  demo: {
    cards: 'No se mueve dinero real. Use una tarjeta de prueba:',
    accounts: 'No se mueve dinero real. Use una cuenta de prueba:',
    holder: 'Pagador de Ejemplo',
    code: 'El código es {{code}}.',
    challenge: 'Test Bank: ¿es usted?',
    challengeHelp:
      'Con una tarjeta real, su banco le pediría un código o su aprobación en la aplicación del banco.',
    pass: 'Aprobar',
    fail: 'Rechazar',
  },
};
