import type { Element } from './layout';
import type { TextStyle } from './styles';
import { wrapText } from './wrapText';

const LINE_HEIGHT_EM = 1.35;
/** Centres Inter's capitals in a line. */
const BASELINE_EM = 1.04;

export function createText(text: string, style: TextStyle): Element {
  return ({ fonts, maxWidth }) => {
    const measureLine = (line: string): number => fonts[style.weight].measureText(line, style.size);
    const lines = wrapText(text, line => measureLine(line) <= maxWidth);
    return {
      width: Math.max(0, ...lines.map(measureLine)),
      height: lines.length * LINE_HEIGHT_EM * style.size,
      draw: (canvas, { x, y }) =>
        lines.forEach((line, index) => {
          const baselineY = y + (index * LINE_HEIGHT_EM + BASELINE_EM) * style.size;
          canvas.drawText(line, { x, y: baselineY }, style);
        }),
    };
  };
}
