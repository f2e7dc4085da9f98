// Child process entry point. Laying out a long document would block the API's event loop.
import {createRequire} from 'node:module';
import pdfmake from 'pdfmake';
import type {Content} from 'pdfmake/interfaces.js';
import workerpool from 'workerpool';
import {buildText} from './buildText.ts';
import {PALETTE} from './palette.ts';
import type {PdfDefinition} from './renderPdf.ts';

const {resolve} = createRequire(import.meta.url);

const FONTS = {
  NotoSans: {
    normal: resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
    bold: resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
  },
  NotoSansSC: {
    normal: resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
    bold: resolve('@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf'),
  },
};
const FONT_PATHS = Object.values(FONTS).flatMap(font => [font.normal, font.bold]);

pdfmake.setFonts(FONTS);
pdfmake.setLocalAccessPolicy(path => FONT_PATHS.includes(path));
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setTableLayouts({
  dividedRows: {
    hLineWidth: lineIndex => (lineIndex > 1 ? 0.6 : 0),
    hLineColor: () => PALETTE.outline,
    vLineWidth: () => 0,
    paddingTop: () => 6,
    paddingBottom: () => 6,
  },
});

function buildFooter(caption: string, pageNumber: number, pageCount: number): Content {
  return {
    columns: [
      buildText(caption),
      {text: `Page ${pageNumber} of ${pageCount}`, width: 80, alignment: 'right'},
    ],
    margin: [28, 10],
    fontSize: 8,
    color: PALETTE.secondaryText,
  };
}

function renderBase64({footerCaption, ...definition}: PdfDefinition): Promise<string> {
  return pdfmake
    .createPdf({
      ...definition,
      language: 'en-AU',
      defaultStyle: {font: 'NotoSans', ...definition.defaultStyle},
      footer: footerCaption
        ? (pageNumber, pageCount) => buildFooter(footerCaption, pageNumber, pageCount)
        : undefined,
    })
    .getBase64();
}

workerpool.worker({renderBase64});
