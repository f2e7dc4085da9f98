import {toSVG} from '@bwip-js/node';
import {sumBy} from 'es-toolkit';
import type {Content, Style} from 'pdfmake/interfaces.js';
import {buildText} from '../../documents/buildText.ts';

// Every length is in points. Elements have absolute positions, so no text can start another page.

const POINTS_PER_MM = 72 / 25.4;
/** Noto Sans' line height, in ems. */
const LINE_HEIGHT = 1.36;
/** The fraction of a wrapped line that text fills, since lines break between words. */
const LINE_FILL = 0.8;

export const LABEL_SIZE = {width: 100 * POINTS_PER_MM, height: 150 * POINTS_PER_MM};
const MARGIN = 14;
const CONTENT_WIDTH = LABEL_SIZE.width - 2 * MARGIN;

interface Box {
  /** From the left margin. */
  left?: number;
  top: number;
  width?: number;
  height: number;
}

/** Estimates from above, in ems. */
function estimateCharacterWidth(character: string): number {
  if (/[mwMW]|[^ -\u2027]/u.test(character)) {
    return 1;
  }
  return /\p{Uppercase}/u.test(character) ? 0.75 : 0.58;
}

function fitFontSize(text: string, width: number, height: number, maxFontSize: number): number {
  const emCount = sumBy([...text], estimateCharacterWidth);
  const singleLineSize = Math.min(maxFontSize, width / emCount);
  const wrappedSizes = [2, 3, 4, 5].map(lineCount =>
    Math.min(
      maxFontSize,
      height / (lineCount * LINE_HEIGHT),
      (lineCount * width * LINE_FILL) / emCount,
    ),
  );
  return Math.max(singleLineSize, ...wrappedSizes);
}

/** Builds `text` at `style.fontSize`, or smaller if it would overflow its box. */
export function buildTextBox(
  text: string,
  {left = 0, top, width = CONTENT_WIDTH - left, height}: Box,
  style: Style & {fontSize: number},
): Content {
  const fontSize = fitFontSize(text, width, height, style.fontSize);
  return {
    columns: [{...buildText(text, {...style, fontSize}), width}],
    absolutePosition: {x: MARGIN + left, y: top},
  };
}

export function buildCaption(text: string, top: number, left = 0): Content {
  return buildTextBox(
    text.toUpperCase(),
    {left, top, height: 10},
    {fontSize: 7, bold: true, characterSpacing: 0.5},
  );
}

/** Builds a black bar between the margins. */
export function buildBar(top: number, height: number): Content {
  return {
    canvas: [{type: 'rect', x: 0, y: 0, w: CONTENT_WIDTH, h: height, color: 'black'}],
    absolutePosition: {x: MARGIN, y: top},
  };
}

/** Builds a centred Code 128 barcode, with a quiet zone on each side. */
export function buildBarcode(text: string, top: number): Content {
  return {
    svg: toSVG({bcid: 'code128', text, height: 12}),
    fit: [CONTENT_WIDTH - 2 * MARGIN, 56],
    alignment: 'center',
    absolutePosition: {x: 0, y: top},
  };
}
