import {extractText, getDocumentProxy} from 'unpdf';

const MM_PER_POINT = 25.4 / 72;

/** Returns each page's text with its whitespace collapsed, and the page size. */
export async function readPdf(content: Buffer) {
  const document = await getDocumentProxy(new Uint8Array(content));
  const {width, height} = (await document.getPage(1)).getViewport({scale: MM_PER_POINT});
  const {text} = await extractText(document);
  return {
    pages: text.map(pageText => pageText.replaceAll(/\s+/g, ' ')),
    pageSizeMm: [Math.round(width), Math.round(height)],
  };
}
