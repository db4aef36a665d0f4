import fontkit from '@pdf-lib/fontkit';
import type { PDFDocument, PDFRef } from 'pdf-lib';

/** Printed in place of each character that the font lacks. */
export const MISSING_CHARACTER = '□';

export type FontWeight = 'regular' | 'semiBold';
export type Fonts = Record<FontWeight, EmbeddedFont>;

type EmbeddedFont = {
  ref: PDFRef;
  measureText: (text: string, fontSize: number) => number;
  encodeText: (text: string) => { hexIds: string; hasMissingCharacters: boolean };
};

type Glyph = { hexId: string; widthEm: number; isMissing: boolean };

/**
 * Embeds the whole font, because a subset of Inter loses glyphs. Text maps to one glyph per code
 * point: fontkit's layout() is slow, and pdf-lib discards its positioning anyway.
 */
export async function embedFont(pdf: PDFDocument, fontBytes: Uint8Array): Promise<EmbeddedFont> {
  pdf.registerFontkit(fontkit);
  const pdfFont = await pdf.embedFont(fontBytes);
  // Compressing each font now keeps save() from blocking the event loop for all of them at once.
  await pdfFont.embed();

  const font = fontkit.create(fontBytes);
  const glyphCache = new Map<string, Glyph>();

  function getGlyph(character: string): Glyph {
    let glyph = glyphCache.get(character);
    if (!glyph) {
      const isMissing = !font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
      const [{ id, advanceWidth }] = font.glyphsForString(
        isMissing ? MISSING_CHARACTER : character
      );
      const hexId = id.toString(16).padStart(4, '0');
      glyph = { hexId, widthEm: advanceWidth / font.unitsPerEm, isMissing };
      glyphCache.set(character, glyph);
    }
    return glyph;
  }

  return {
    ref: pdfFont.ref,
    measureText(text, fontSize) {
      let widthEm = 0;
      for (const character of text) {
        widthEm += getGlyph(character).widthEm;
      }
      return widthEm * fontSize;
    },
    encodeText(text) {
      let hexIds = '';
      let hasMissingCharacters = false;
      for (const character of text) {
        const glyph = getGlyph(character);
        hexIds += glyph.hexId;
        hasMissingCharacters ||= glyph.isMissing;
      }
      return { hexIds, hasMissingCharacters };
    },
  };
}
