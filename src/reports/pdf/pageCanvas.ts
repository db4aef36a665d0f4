import {
  beginText,
  endText,
  fill,
  fillAndStroke,
  LineJoinStyle,
  moveText,
  PDFName,
  rectangle,
  rgb,
  setFillingColor,
  setFontAndSize,
  setLineJoin,
  setLineWidth,
  setStrokingColor,
  showText,
  type PDFOperator,
  type PDFPage,
  type RGB,
} from 'pdf-lib';
import type { Fonts } from './fonts';
import type { TextStyle } from './styles';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

type ColorOperators = { filling: PDFOperator; stroking: PDFOperator };

const colorOperatorCache = new Map<string, ColorOperators>();

/** Draws on one page, with the origin at its top left corner and colours as "#RRGGBB". */
export class PageCanvas {
  hasMissingCharacters = false;
  private readonly pageHeight: number;

  constructor(private readonly page: PDFPage, private readonly fonts: Fonts) {
    this.pageHeight = page.getHeight();
    for (const [weight, font] of Object.entries(fonts)) {
      page.node.setFontDictionary(PDFName.of(weight), font.ref);
    }
    page.pushOperators(setLineJoin(LineJoinStyle.Round));
  }

  drawText(text: string, baseline: Point, style: TextStyle): void {
    const { glyphIds, hasMissingCharacters } = this.fonts[style.weight].encodeText(text);
    const { x, y } = this.convertPoint(baseline);
    this.hasMissingCharacters ||= hasMissingCharacters;
    this.page.pushOperators(
      beginText(),
      getColorOperators(style.color).filling,
      setFontAndSize(style.weight, style.size),
      moveText(x, y),
      showText(glyphIds),
      endText()
    );
  }

  fillRectangle(origin: Point, { width, height }: Size, color: string, radius = 0): void {
    // Stroking an inset rectangle with round joins gives the rounded corners.
    const { x, y } = this.convertPoint({ x: origin.x + radius, y: origin.y + height - radius });
    const path = rectangle(x, y, roundNumber(width - 2 * radius), roundNumber(height - 2 * radius));
    const { filling, stroking } = getColorOperators(color);
    this.page.pushOperators(
      filling,
      stroking,
      setLineWidth(2 * radius),
      path,
      radius > 0 ? fillAndStroke() : fill()
    );
  }

  strokeCircle(center: Point, radius: number, strokeWidth: number, color: string): void {
    this.page.drawCircle({
      ...this.convertPoint(center),
      size: radius,
      borderWidth: strokeWidth,
      borderColor: parseColor(color),
    });
  }

  fillSvgPath(path: string, origin: Point, scale: number, color: string): void {
    this.page.drawSvgPath(path, { ...this.convertPoint(origin), scale, color: parseColor(color) });
  }

  private convertPoint({ x, y }: Point): Point {
    return { x: roundNumber(x), y: roundNumber(this.pageHeight - y) };
  }
}

/** Cached, because pdf-lib's number formatting is the main cost of drawing. */
function getColorOperators(hexColor: string): ColorOperators {
  let operators = colorOperatorCache.get(hexColor);
  if (!operators) {
    const color = parseColor(hexColor);
    operators = { filling: setFillingColor(color), stroking: setStrokingColor(color) };
    colorOperatorCache.set(hexColor, operators);
  }
  return operators;
}

function parseColor(hexColor: string): RGB {
  const [red, green, blue] = [1, 3, 5].map(offset =>
    roundNumber(parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
  );
  return rgb(red, green, blue);
}

// pdf-lib writes every digit of a number, which enlarges the file and slows its compression.
function roundNumber(value: number): number {
  return Math.round(value * 1000) / 1000;
}
