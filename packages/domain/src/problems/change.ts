import type { Catalogue } from './catalogue';

export const changeProblems = {
  vin_format: {
    status: 422,
    en: 'A VIN has 17 letters and digits, and never an I, O or Q.',
    es: 'Un VIN tiene 17 letras y dígitos, y nunca lleva I, O ni Q.',
  },
  model_year_range: {
    status: 422,
    en: 'Enter the model year, like 2024.',
    es: 'Escriba el año del modelo, como 2024.',
  },
  effective_date_past: {
    status: 422,
    en: 'Choose today or a later day.',
    es: 'Elija hoy o un día posterior.',
  },
  effective_date_far: {
    status: 422,
    en: 'Choose a day within the next year.',
    es: 'Elija un día dentro de los próximos doce meses.',
  },

  change_policy_inactive: {
    status: 409,
    en: 'This policy is not active, so it cannot be changed. Call us at {{phone}}.',
    es: 'Esta póliza no está activa y no se puede cambiar. Llámenos al {{phone}}.',
  },
  change_needs_auto_policy: {
    status: 422,
    en: 'Only an auto policy has vehicles and drivers. Call us at {{phone}}.',
    es: 'Solo una póliza de auto tiene vehículos y conductores. Llámenos al {{phone}}.',
  },
  vin_on_policy: {
    status: 422,
    en: 'That VIN is already on this policy. If that seems wrong, call us at {{phone}}.',
    es: 'Ese VIN ya está en esta póliza. Si cree que es un error, llámenos al {{phone}}.',
  },
  driver_on_policy: {
    status: 422,
    en: 'That driver is already on this policy. If that seems wrong, call us at {{phone}}.',
    es: 'Ese conductor ya está en esta póliza. Si cree que es un error, llámenos al {{phone}}.',
  },
  not_on_policy: {
    status: 422,
    en: 'That vehicle or driver is not on the policy that day, or is already being removed. Call us at {{phone}}.',
    es: 'Ese vehículo o conductor no está en la póliza ese día, o ya se está quitando. Llámenos al {{phone}}.',
  },
  last_vehicle: {
    status: 422,
    en: 'The last vehicle on a policy cannot be removed. Replace it instead, or call us at {{phone}}.',
    es: 'No se puede quitar el último vehículo de una póliza. Reemplácelo o llámenos al {{phone}}.',
  },
  last_driver: {
    status: 422,
    en: 'The last driver on a policy cannot be removed. Add another first, or call us at {{phone}}.',
    es: 'No se puede quitar al último conductor de una póliza. Agregue otro primero o llámenos al {{phone}}.',
  },
  driver_too_young: {
    status: 422,
    en: 'A driver must be at least 15 years old on the day the change starts. Questions? Call us at {{phone}}.',
    es: 'El conductor debe tener al menos 15 años el día en que empieza el cambio. Si tiene preguntas, llámenos al {{phone}}.',
  },

  change_closed: {
    status: 409,
    en: 'This request has already ended.',
    es: 'Esta solicitud ya terminó.',
  },
  change_not_quoted: {
    status: 409,
    en: 'This request has no quote yet.',
    es: 'Esta solicitud aún no tiene cotización.',
  },
  quote_expired: {
    status: 409,
    en: 'This quote has expired. Send a new request to get another.',
    es: 'Esta cotización venció. Envíe otra solicitud para recibir una nueva.',
  },
  quote_stale: {
    status: 409,
    en: 'The policy has changed since this quote, so we are pricing it again.',
    es: 'La póliza cambió después de esta cotización, así que la estamos calculando de nuevo.',
  },
  quote_replaced: {
    status: 409,
    en: 'There is a newer quote. Check it before you accept.',
    es: 'Hay una cotización más reciente. Revísela antes de aceptar.',
  },
  quote_too_large: {
    status: 422,
    en: 'Enter an amount of at most $100,000.00.',
    es: 'Escriba un monto de $100,000.00 como máximo.',
  },
  due_now_range: {
    status: 422,
    en: 'What is due now must lie between zero and the change in premium.',
    es: 'El monto a pagar ahora debe estar entre cero y el cambio en la prima.',
  },
  quote_period: {
    status: 422,
    en: 'Enter the day on which the priced period ends, after the change starts.',
    es: 'Escriba el día en que termina el período cotizado, posterior al inicio del cambio.',
  },
} as const satisfies Catalogue;
