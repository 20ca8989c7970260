import type { Desk } from '../desk';
import { deployment, type Schemas } from '../services';

const found = import.meta.glob<Desk>('../desks/*/index.ts', { eager: true, import: 'desk' });
const desks = Object.values(found).toSorted((a, b) => a.order - b.order);

export function desksFor({ role }: Schemas['User']): Desk[] {
  const mayOpen = { admin: role === 'admin', demo: deployment.demo };
  return desks.filter(({ only }) => !only || mayOpen[only]);
}
