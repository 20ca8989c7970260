import type { en } from './en';

export const es: typeof en = {
  amountDue: 'Saldo pendiente',
  minimumDue: 'Pago mínimo',
  dueDate: 'Vence',
  pastDueSince: 'Vencido desde',
  amount: 'Monto',
  policy: 'Póliza',
  method: 'Método',
  date: 'Fecha',
  partRefunded: 'Reembolso parcial',
  reversed: 'Revertido',
  reference: 'Referencia',
  done: 'Listo',
  signIn: 'Iniciar sesión',
  tryAgain: 'Reintentar',

  whichPolicy: '¿Qué póliza va a pagar?',
  anotherPolicy: 'Pagar otra póliza',
  noPolicies: 'No tiene pólizas que pagar',
  autopay: 'Pago automático',
  history: 'Historial de pagos',
  nothingToPay: 'Nada que pagar',
  balance: {
    paid: 'Esta póliza está al día.',
    credit: 'Esta póliza tiene un saldo a favor de {{amount}}, que se aplica a su próximo cargo.',
    tooSmall:
      'El saldo es de {{amount}}. El pago más pequeño que podemos aceptar es de $1.00, así que queda en la póliza hasta que haya más que pagar.',
  },
  notInForce: {
    lapsed: 'Esta póliza caducó',
    cancelled: 'Esta póliza está cancelada',
    message: 'Pagar no restablece su cobertura. Llámenos para hablar de cómo restablecerla.',
  },
  blocked: {
    title: 'Hay un pago en curso',
    message:
      'Una póliza admite un pago a la vez. Podrá pagar de nuevo cuando este tenga un resultado.',
  },
  seePayment: 'Ver el pago',

  shortcuts: 'Montos habituales',
  payInFull: 'Total',
  payMinimum: 'Mínimo',
  belowMinimum:
    'Es menos que el pago mínimo de {{minimum}}. Puede pagarlo, pero el resto del mínimo seguirá pendiente.',
  payWith: 'Pagar con',
  save: {
    card: 'Guardar esta tarjeta para la próxima vez',
    bank: 'Guardar esta cuenta para la próxima vez',
  },
  email: 'Correo para el recibo (opcional)',
  needsConnection: 'Para pagar se necesita conexión.',
  review: 'Revisar el pago',
  confirm: {
    title: 'Confirmar el pago',
    receiptTo: 'Recibo para',
    left: 'Queda por pagar',
    card: 'Pagar {{amount}}',
    bank: 'Aceptar y pagar {{amount}}',
  },
  notStored:
    'No se cobró nada. Este dispositivo no tiene espacio. Libere espacio y vuelva a intentarlo.',
  arrivedLate:
    'Su pago anterior sí nos llegó, así que este no se hizo. Revise el saldo pendiente antes de pagar de nuevo.',

  sending: 'Enviando su pago…',
  checking: 'Consultando su último pago…',
  backToBill: 'Volver a la factura',
  unanswered: {
    title: 'Aún no hay respuesta',
    message:
      'Es posible que su pago se haya hecho, así que no pague de otra forma todavía. Reintentar solo lo consulta y no puede cobrarle dos veces.',
  },
  notSent: {
    title: 'Su pago no nos llegó',
    message: 'No se cobró nada.',
    send: 'Enviarlo ahora',
    drop: 'No enviarlo',
  },
  pending: {
    waiting: 'Esperando a su banco. No hace falta pagar de nuevo.',
    title: 'Pago pendiente',
    message: 'Su banco tarda más de lo habitual. Seguimos atentos, así que no pague de nuevo.',
    check: 'Consultar de nuevo',
    leave: 'Consultar más tarde',
  },
  challenge: {
    title: 'Confirme con su banco',
    message: 'No se cobra nada hasta que lo confirme.',
    open: 'Confirmar con mi banco',
    cancel: 'Cancelar este pago',
  },
  earlier: {
    title: 'Su último pago se realizó',
    receipt: 'Ver el recibo',
  },
  unfinished: {
    message: 'No ha visto el resultado de su pago de {{amount}}.',
    signOut:
      'No ha visto el resultado de su último pago. Revise el historial de pagos antes de pagar de nuevo.',
  },

  stages: {
    pending: 'Pendiente',
    authorised: 'Pagado',
    refused: 'Rechazado',
    cancelled: 'Cancelado',
    expired: 'Sin completar',
    returned: 'Devuelto',
    refunded: 'Reembolsado',
  },
  results: {
    authorised: { title: 'Pago recibido', message: 'Gracias.' },
    refused: {
      title: 'Pago rechazado',
      message: 'No se cobró nada y el saldo pendiente no cambió.',
    },
    cancelled: { title: 'Pago cancelado', message: 'No se cobró nada.' },
    expired: { title: 'Pago sin completar', message: 'No se confirmó a tiempo. No se cobró nada.' },
    returned: { title: 'Pago devuelto', message: 'Este monto vuelve a estar pendiente.' },
    refunded: {
      title: 'Pago reembolsado',
      message: 'Le devolvimos este monto y lo sumamos de nuevo al saldo.',
    },
  },
  bankTakesDays:
    'El débito puede tardar unos días hábiles en aparecer en su banco. Si el banco lo devuelve, el monto vuelve a estar pendiente.',
  receipt: {
    pdf: 'Recibo en PDF',
    filename: 'Recibo.pdf',
    notHere: 'Este recibo no está en este dispositivo',
    notHereHelp: 'Inicie sesión para buscarlo en el historial de pagos.',
  },

  lookup: {
    title: 'Pague sin iniciar sesión',
    number: 'Número de póliza o de cuenta',
    numberHint: 'Está en su factura o en su tarjeta de seguro',
    zip: 'Código postal',
    zipHint: 'El de la dirección de la póliza',
    find: 'Buscar mi factura',
    another: 'Buscar otra factura',
    holder: 'Titular: {{name}}',
    expired: 'Por su seguridad, busque la factura de nuevo.',
    triesLeft_one: 'Queda {{count}} intento.',
    triesLeft_other: 'Quedan {{count}} intentos.',
    demo: 'Pruebe {{number}} con el código postal {{zip}}.',
    fill: 'Completar',
    recent: 'Desde este dispositivo',
    forget: 'Borrar lista',
  },
};
