import type { LucideIcon } from 'lucide-react';
import type { CSSProperties, ReactNode } from 'react';

export type Tone = 'muted' | 'info' | 'success' | 'warning' | 'danger';

/** The style that colors an element of the class `toned`. */
export const toned = (tone: Tone) => ({ '--tone': `var(--${tone})` }) as CSSProperties;

export function Status(props: { tone?: Tone; icon?: LucideIcon; children: ReactNode }) {
  const { tone = 'muted', icon: Icon, children } = props;
  return (
    <span className="status toned" style={toned(tone)}>
      {Icon && <Icon size={13} />}
      {children}
    </span>
  );
}
