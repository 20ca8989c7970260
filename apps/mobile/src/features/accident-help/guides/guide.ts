export interface Guide {
  title: string;
  summary: string;
  /** The one thing that keeps the reader alive or unhurt. */
  warning: string;
  /** In the order in which to do them. */
  steps: { title: string; text: string }[];
}

export type GuideName = 'crash' | 'breakdown' | 'theft' | 'burst-pipe' | 'fire' | 'storm';
