import type { en } from './en';

export const es: typeof en = {
  history: {
    none: 'Aún no hay cargos ni pagos',
    noneHelp: 'Aparecerán aquí, cada pago con su recibo.',
    more: 'Mostrar anteriores',
    kinds: {
      premium: 'Prima',
      change: 'Cambio a la póliza',
      payment: 'Pago',
      autopay: 'Pago automático',
      return: 'Devuelto por el banco',
      refund: 'Reembolso',
    },
  },
  autopay: {
    title: 'Pague siempre a tiempo',
    about:
      'Pagaremos la póliza {{number}} en cada fecha de vencimiento y le avisaremos antes. Puede cancelar con un toque.',
    howMuch: 'Cuánto',
    plans: { minimum: 'El pago mínimo', full: 'El saldo pendiente total' },
    now: 'Ahora {{amount}}',
    pays: 'Se paga',
    method: 'Pagar con',
    needsMethod:
      'El pago automático necesita una tarjeta guardada o una cuenta bancaria verificada.',
    addMethod: 'Agregar un método de pago',
    start: 'Aceptar y activar',
    save: 'Aceptar y guardar',
    keep: 'Dejarlo como está',
    on: 'El pago automático está activado',
    next: 'Próximo pago: {{amount}} el {{date}}',
    noNext: 'Ahora no hay ningún pago programado.',
    pastDue: 'El pago automático no cobra la factura que ya venció. Páguela usted.',
    payNow: 'Pagar ahora',
    authorisation: 'Su autorización',
    agreed: 'La aceptó el {{when}}',
    change: 'Cambiar monto o método',
    cancel: 'Cancelar el pago automático',
    off: 'El pago automático está desactivado',
    offHelp: 'Pague usted cada factura a más tardar en su fecha de vencimiento.',
    activeOnly: 'El pago automático solo funciona en pólizas activas',
  },
};
