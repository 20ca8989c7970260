import type { LucideIcon } from 'lucide-react';
import type { ComponentType } from 'react';

/** What `desks/<name>/index.ts` exports as `desk`. The shell finds it there. */
export interface Desk {
  /** Under `/console/`. */
  path: string;
  title: string;
  icon: LucideIcon;
  /** Its place in the menu. */
  order: number;
  only?: 'admin' | 'demo';
  /** As a rule loaded with `lazy`. It may hold `<Routes>` of its own. */
  Page: ComponentType;
}
