import { createBox, createRow, createStack, type Element } from './layout';
import { PDF_COLORS, PDF_TEXT, type TextStyle } from './styles';
import { createText } from './text';

const CARD_RADIUS = 6;
const CARD_GAP = 7;

export function createRule(thickness = 0.75, color = PDF_COLORS.border): Element {
  return createBox(createStack([]), { paddingX: 0, paddingY: thickness / 2, color });
}

/** A number centred in a rounded square. */
export function createBadge(value: number, size: number, color = PDF_COLORS.primary): Element {
  const style: TextStyle = {
    weight: 'semiBold',
    size: Math.round(size * 0.56),
    color: PDF_COLORS.onFill,
  };
  return constraints => {
    const label = createText(String(value), style)(constraints);
    return {
      width: size,
      height: size,
      draw: (canvas, { x, y }) => {
        canvas.fillRectangle({ x, y }, { width: size, height: size }, color, size / 4);
        label.draw(canvas, { x: x + (size - label.width) / 2, y: y + (size - label.height) / 2 });
      },
    };
  };
}

export function createCard(elements: Element[], color = PDF_COLORS.background): Element {
  return createBox(createStack(elements, 1), {
    paddingX: 10,
    paddingY: 7,
    color,
    radius: CARD_RADIUS,
  });
}

/** Cards of equal width, each holding one array of elements. */
export function createCardRow(contents: Element[][]): Element {
  return createRow(
    contents.map(elements => ['flex', createCard(elements)]),
    { gap: CARD_GAP }
  );
}

export function createNotice(tone: 'danger' | 'info', title: string, message: string): Element {
  const color = PDF_COLORS[tone];
  return createCard(
    [
      createText(title, { ...PDF_TEXT.bodyStrong, color }),
      createText(message, { ...PDF_TEXT.cell, color }),
    ],
    PDF_COLORS[`${tone}Tint`]
  );
}

/** A horizontal bar, filled from the left up to `fraction` (0 to 1). */
export function createMeter(fraction: number, color: string): Element {
  const height = 6;
  return ({ maxWidth: width }) => ({
    width,
    height,
    draw: (canvas, origin) => {
      const filledWidth = Math.max(height, width * fraction);
      canvas.fillRectangle(origin, { width, height }, PDF_COLORS.surface, 2);
      if (fraction > 0) {
        canvas.fillRectangle(origin, { width: filledWidth, height }, color, 2);
      }
    },
  });
}

export function createSectionTitle(title: string, caption: string): Element {
  return createRow(
    [
      ['flex', createText(title, PDF_TEXT.title)],
      ['content', createText(caption, PDF_TEXT.caption)],
    ],
    { gap: 12, isCentered: true }
  );
}
