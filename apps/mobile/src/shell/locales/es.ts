import type { en } from './en';

export const es: typeof en = {
  titles: {
    SignIn: 'Iniciar sesión',
    Activate: 'Activar cuenta',
    ResetPassword: 'Restablecer contraseña',
    Settings: 'Configuración',
    ChangePassword: 'Cambiar contraseña',
    Devices: 'Dispositivos conectados',
    DeleteAccount: 'Eliminar cuenta',

    Dashboard: 'Mi cuenta',
    Policy: 'Póliza',
    IdCard: 'Tarjeta de seguro',
    FullScreenCard: 'Comprobante de seguro',
    SavedCards: 'Tarjetas guardadas',

    PayBill: 'Pagar factura',
    ExpressPay: 'Pago exprés',
    Receipt: 'Recibo',
    ReceiptPdf: 'Recibo en PDF',
    PaymentMethods: 'Métodos de pago',
    AddPaymentMethod: 'Agregar método de pago',
    Autopay: 'Pago automático',
    BillingHistory: 'Historial de pagos',

    AccidentHelp: 'Ayuda en accidentes',
    ExchangeDetails: 'Intercambio de datos',
    Guide: 'Guía',
    ReportClaim: 'Reportar reclamo',
    Claims: 'Reclamos',
    Claim: 'Reclamo',
    Feedback: 'Su opinión',

    PolicyChanges: 'Cambios a la póliza',
    NewChange: 'Cambiar su póliza',
    ChangeRequest: 'Solicitud de cambio',
    Document: 'Documento',
    Letter: 'Comprobante de seguro',
    Documents: 'Documentos y preferencias',

    Roadside: 'Asistencia vial',
    Glass: 'Reparación de vidrios',
    ServiceRequest: 'Su solicitud',
    Finder: 'Buscador',

    NotFound: 'Página no encontrada',
  },
  finders: { repair: 'Buscar taller', rental: 'Auto de alquiler', agent: 'Buscar agente' },
  tryAgain: 'Reintentar',
  goHome: 'Ir al inicio',
  notFound: 'No hay nada en esta dirección.',
  offline: 'No tiene conexión',
  notLoaded: 'Esta parte de la aplicación necesita conexión la primera vez que se abre.',
  crashed: 'Esta pantalla tuvo un problema',
  crashedHelp: 'Lo que guardó o envió está a salvo.',
  update: {
    title: 'Actualice la aplicación',
    body: 'Esta versión ya no puede acceder a su cuenta. Sus tarjetas de seguro guardadas se siguen abriendo.',
    action: 'Obtener la actualización',
  },
  idle: {
    title: '¿Sigue ahí?',
    body: 'Para proteger su cuenta, la aplicación está por bloquearse. Se conservan la pantalla y lo que escribió.',
    stay: 'Mantener la sesión',
    lock: 'Bloquear ahora',
  },
};
