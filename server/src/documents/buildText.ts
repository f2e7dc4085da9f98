import type {ContentText, Style} from 'pdfmake/interfaces.js';

const CJK_PATTERN = /([\p{Script=Han}\u3000-\u30FF\uFF00-\uFFEF]+)/u;
/** Neither font has these. */
const EMOJI_PATTERN = /\p{Emoji_Presentation}|\uFE0F|\u200D/gu;

/** Builds the node for any text that a user typed. pdfmake has no font fallback, so each script names its font. */
export function buildText(text: string, style: Style = {}): ContentText {
  const runs = text
    .replaceAll(EMOJI_PATTERN, '')
    .replaceAll(/[\s\p{Control}]+/gu, ' ')
    .split(CJK_PATTERN);
  return {
    ...style,
    text: runs
      .filter(Boolean)
      .map(run => (CJK_PATTERN.test(run) ? {text: run, font: 'NotoSansSC'} : run)),
  };
}
