import type { Schemas } from '@insurance/api-client';

/** The server writes it into the page. */
export const deployment = JSON.parse(
  document.getElementById('deployment')?.textContent ?? '',
) as Schemas['Deployment'];
