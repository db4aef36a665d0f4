import {
  decodePDFRawStream,
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFRawStream,
  type PDFObject,
  type PDFPage,
} from 'pdf-lib';

const TEXT_OPERATORS = /\/(\w+) ([\d.]+) Tf (\S+) (\S+) Td <(\w*)> Tj/g;
const UNICODE_MAPPINGS = /^<(\w{4})> <(\w+)>$/gm;

const characterMapCache = new WeakMap<PDFDict, Map<number, string>>();

export type PdfPage = Awaited<ReturnType<typeof readPdfPages>>[number];

/** Extracts each page's size and text from a PDF. `y` is measured from the bottom of the page. */
export async function readPdfPages(bytes: Uint8Array) {
  const pdf = await PDFDocument.load(bytes);
  return pdf.getPages().map(page => {
    const textRuns = readTextRuns(page);
    const lines = textRuns.map(run => run.text);
    return { size: page.getSize(), textRuns, lines, text: lines.join(' | ') };
  });
}

function readTextRuns(page: PDFPage) {
  const fonts = page.node.Resources()!.lookup(PDFName.of('Font'), PDFDict);
  const content = decodeStream(page.node.lookup(PDFName.of('Contents'), PDFArray).lookup(0));
  return Array.from(content.matchAll(TEXT_OPERATORS), ([, fontName, fontSize, x, y, hexIds]) => {
    const characterMap = getCharacterMap(fonts.lookup(PDFName.of(fontName), PDFDict));
    const text = hexIds.replace(
      /.{4}/g,
      hexId => characterMap.get(parseInt(hexId, 16)) ?? '\ufffd'
    );
    return { text, fontSize: Number(fontSize), x: Number(x), y: Number(y) };
  });
}

/** Maps glyph ids to characters through the font's ToUnicode table, as a PDF viewer does. */
function getCharacterMap(font: PDFDict) {
  if (!characterMapCache.has(font)) {
    const mappings = decodeStream(font.lookup(PDFName.of('ToUnicode'))).matchAll(UNICODE_MAPPINGS);
    const entries = Array.from(mappings, ([, hexId, utf16Hex]): [number, string] => [
      parseInt(hexId, 16),
      Buffer.from(utf16Hex, 'hex').swap16().toString('utf16le'),
    ]);
    characterMapCache.set(font, new Map(entries));
  }
  return characterMapCache.get(font)!;
}

function decodeStream(stream: PDFObject | undefined) {
  if (!(stream instanceof PDFRawStream)) {
    throw new Error(`Expected a PDFRawStream, received stream=${stream}`);
  }
  return Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
}
