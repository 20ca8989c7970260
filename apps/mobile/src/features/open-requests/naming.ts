import type { ServiceStatus, ServiceSubtype } from '@insurance/domain/service';
import { useFormat } from '../../services/i18n';
import type { ServiceRequest } from './queries';
import { useT } from './strings';

export function useRequestWords() {
  const t = useT();
  const format = useFormat();
  return {
    service: (subtype: ServiceSubtype) => t(`services.${subtype}`),
    status: (status: ServiceStatus) => t(`statuses.${status}`),
    arrival: ({ provider, arrivalAt }: ServiceRequest) =>
      provider && arrivalAt
        ? t('arrival', { provider, time: format.instant(arrivalAt) })
        : undefined,
  };
}
