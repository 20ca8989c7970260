import bidiFactory from 'bidi-js';
import type { Font } from 'fontkit';
import { fontFor, type Weight } from './fonts';

const bidi = bidiFactory();
const segmenter = new Intl.Segmenter();

export const graphemesOf = (text: string) => [...segmenter.segment(text)];

/** A stretch of one font and one direction. */
export interface Run {
  text: string;
  font: Font;
  /** Where it starts in the line as written. */
  start: number;
}

// The font turns a stretch of these round by itself. It does not do so for the signs between them.
const RIGHT_TO_LEFT_LETTER = /^(?=\p{L})[\p{scx=Arabic}\p{scx=Hebrew}]/u;
const ARABIC_DIGIT = /^[\u0660-\u0669\u06f0-\u06f9]/;

/** Splits a line into runs, in the order in which they are drawn from left to right. */
export function runsOf(line: string, weight: Weight): Run[] {
  const embedding = bidi.getEmbeddingLevels(line, 'ltr');
  const runs: Run[] = [];
  let open: Run | undefined;

  for (const { segment, index } of graphemesOf(line)) {
    const level = embedding.levels[index] ?? 0;
    const reversed = level % 2 === 1;
    const text = (reversed && bidi.getMirroredCharacter(segment)) || segment;
    const font = fontFor(text, weight);
    const joins = reversed ? RIGHT_TO_LEFT_LETTER.test(text) : !ARABIC_DIGIT.test(text);

    if (joins && open?.font === font && embedding.levels[open.start] === level) {
      open.text += text;
    } else {
      const run = { text, font, start: index };
      runs.push(run);
      open = joins ? run : undefined;
    }
  }

  const runAt = new Map(runs.map((run) => [run.start, run]));
  return bidi.getReorderedIndices(line, embedding).flatMap((index) => runAt.get(index) ?? []);
}
