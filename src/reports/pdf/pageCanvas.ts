import { drawEllipse, drawSvgPath, PDFName, rgb, type PDFPage } from 'pdf-lib';
import type { Fonts } from './fonts';
import type { TextStyle } from './styles';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

const SET_ROUND_LINE_JOIN = '1 j';

/**
 * Draws on one page, with the origin at its top left corner and colours as "#RRGGBB".
 * Text and rectangles are written as PDF operators (ISO 32000-1, annex A) directly: a maximum set
 * has over 10,000 of them, too many for pdf-lib's operator objects.
 */
export class PageCanvas {
  hasMissingCharacters = false;
  private readonly pageHeight: number;
  private readonly operators = [SET_ROUND_LINE_JOIN];

  constructor(private readonly page: PDFPage, private readonly fonts: Fonts) {
    this.pageHeight = page.getHeight();
  }

  drawText(text: string, baseline: Point, { weight, size, color }: TextStyle): void {
    const { hexIds, hasMissingCharacters } = this.fonts[weight].encodeText(text);
    const { x, y } = this.convertPoint(baseline);
    this.hasMissingCharacters ||= hasMissingCharacters;
    this.operators.push(
      `${parseColor(color).join(' ')} rg`,
      `BT /${weight} ${size} Tf ${x} ${y} Td <${hexIds}> Tj ET`
    );
  }

  fillRectangle(origin: Point, { width, height }: Size, color: string, radius = 0): void {
    // Stroking an inset rectangle with round joins gives the rounded corners.
    const { x, y } = this.convertPoint({ x: origin.x + radius, y: origin.y + height - radius });
    const insetSize = [width, height].map(length => roundNumber(length - 2 * radius)).join(' ');
    const path = `${x} ${y} ${insetSize} re`;
    const components = parseColor(color).join(' ');
    this.operators.push(
      `${components} rg`,
      radius > 0 ? `${components} RG ${2 * radius} w ${path} B` : `${path} f`
    );
  }

  strokeCircle(center: Point, radius: number, strokeWidth: number, color: string): void {
    const operators = drawEllipse({
      ...this.convertPoint(center),
      xScale: radius,
      yScale: radius,
      color: undefined,
      borderColor: rgb(...parseColor(color)),
      borderWidth: strokeWidth,
    });
    this.operators.push(...operators.map(String));
  }

  fillSvgPath(path: string, origin: Point, scale: number, color: string): void {
    const operators = drawSvgPath(path, {
      ...this.convertPoint(origin),
      scale,
      color: rgb(...parseColor(color)),
      borderColor: undefined,
      borderWidth: 0,
    });
    this.operators.push(...operators.map(String));
  }

  /** Stores the drawing uncompressed: a page is about 10 kB, and deflate is slow in JS. */
  finishPage(): void {
    const { node, doc } = this.page;
    for (const [weight, font] of Object.entries(this.fonts)) {
      node.setFontDictionary(PDFName.of(weight), font.ref);
    }
    node.addContentStream(doc.context.register(doc.context.stream(this.operators.join('\n'))));
  }

  private convertPoint({ x, y }: Point): Point {
    return { x: roundNumber(x), y: roundNumber(this.pageHeight - y) };
  }
}

function parseColor(hexColor: string): [red: number, green: number, blue: number] {
  const parseComponent = (offset: number): number =>
    roundNumber(parseInt(hexColor.slice(offset, offset + 2), 16) / 255);
  return [parseComponent(1), parseComponent(3), parseComponent(5)];
}

/** Keeps numbers short and free of exponent notation, which PDF does not allow. */
function roundNumber(value: number): number {
  return Math.round(value * 1000) / 1000;
}
