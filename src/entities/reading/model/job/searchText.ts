import {findNextLine, findRowNeighbor} from '../layout/neighbors';
import type {Cell, Page} from '../layout/page';
import {getHorizontalGap} from '../layout/span';
import {
  classifyCharacters,
  getWordBoundary,
  type WordBoundary,
} from '../layout/wordBoundary';

/** The text of a cell, prepared for finding identifiers in it. */
export interface SearchText {
  cell: Cell;
  /** With spaces for stray marks, and extended by the last group of an identifier that runs on into another cell. */
  text: string;
  /** The index in `text` of each character that is not a space. */
  indexes: number[];
  /** For each index in `text`, from 0 to 1: how likely an identifier is to start or end there. */
  boundaryScores: number[];
}

export const BOUNDARY_SCORES: Record<WordBoundary, number> = {
  separator: 1,
  caseChange: 0.7,
  digitChange: 0.12,
  none: 0.12,
};

/** Specks, and the remains of a character that was recognized twice. */
const STRAY_MARK_PATTERN = /[.'‘’]|[!|](?= )|\)(?=J)/g;
/** A short word that starts a cell, or three characters that run into the next word. */
const LAST_GROUP_PATTERN =
  /^[A-Za-z\d]{3,4}(?![A-Za-z\d])|^[A-Z\d]{3}(?=[A-Z]?[a-z]{2})/;
/** In text heights. */
const MAX_GROUP_GAP = 2;

export function createSearchTexts(page: Page): SearchText[] {
  return page.cells
    .filter(cell => /\d|[A-Z]{2}/.test(cell.text))
    .map(cell => {
      const text = `${cell.text.replace(STRAY_MARK_PATTERN, ' ')} ${findLastGroup(page, cell)}`;
      const characterClasses = classifyCharacters(text);
      const indexes: number[] = [];
      const boundaryScores: number[] = [];
      for (let index = 0; index <= text.length; index++) {
        boundaryScores.push(
          BOUNDARY_SCORES[getWordBoundary(characterClasses, index)],
        );
        if (index < text.length && text[index] !== ' ') {
          indexes.push(index);
        }
      }
      return {cell, text, indexes, boundaryScores};
    });
}

function findLastGroup(page: Page, cell: Cell): string {
  const right = findRowNeighbor(page, cell, 'right');
  const isClose =
    right && getHorizontalGap(cell, right) <= MAX_GROUP_GAP * cell.height;
  const continuation = isClose ? right : findNextLine(page, cell);
  return LAST_GROUP_PATTERN.exec(continuation?.text ?? '')?.[0] ?? '';
}
