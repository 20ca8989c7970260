import type { Insurer } from '@insurance/domain/insurer';
import type { Language } from '@insurance/domain/language';

export type Labelled = readonly [label: string, value: string];

export interface PdfCard {
  title: string;
  subtitle: string;
  /** Each line of the card, with the fields that share it. */
  lines: Labelled[][];
  notice: string;
}

export type PdfBlock =
  | { heading: string }
  | { text: string }
  | { smallPrint: string }
  /** The one value that matters most, such as an amount paid. */
  | { figure: Labelled }
  | { rows: Labelled[] }
  /** Framed, to be cut out. */
  | { card: PdfCard };

/** What a PDF says. It flows over as many US Letter pages as it needs, under the letterhead. */
export interface PdfContent {
  insurer: Insurer;
  language: Language;
  title: string;
  blocks: PdfBlock[];
}
