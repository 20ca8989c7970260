export const serviceKinds = ['roadside', 'glass'] as const;
export type ServiceKind = (typeof serviceKinds)[number];

export const roadsideServices = ['tow', 'jump-start', 'flat-tyre', 'lockout', 'fuel'] as const;
export const glassDamages = ['chip', 'crack'] as const;
export const serviceSubtypes = [...roadsideServices, ...glassDamages] as const;
export type ServiceSubtype = (typeof serviceSubtypes)[number];

export const serviceStatuses = ['sent', 'dispatched', 'done'] as const;
export type ServiceStatus = (typeof serviceStatuses)[number];

/** How a request came to be `done`. */
export const serviceOutcomes = ['completed', 'cancelled'] as const;
export type ServiceOutcome = (typeof serviceOutcomes)[number];

export type ServiceStep = 'dispatched' | ServiceOutcome;

/** Dispatching again changes the provider or the time. */
const allowedFrom: Record<ServiceStep, ServiceStatus[]> = {
  dispatched: ['sent', 'dispatched'],
  completed: ['dispatched'],
  cancelled: ['sent', 'dispatched'],
};

export const canBe = (step: ServiceStep, status: ServiceStatus) =>
  allowedFrom[step].includes(status);
