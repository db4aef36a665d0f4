import type { Fonts } from './fonts';
import type { PageCanvas, Point, Size } from './pageCanvas';

/** `maxHeight` is the height of an empty page's content area. */
export type Constraints = { fonts: Fonts; maxWidth: number; maxHeight: number };

/** Measured content, ready to be drawn at any position. */
export type Block = Size & { draw: (canvas: PageCanvas, origin: Point) => void };

export type Element = (constraints: Constraints) => Block;

/** A "flex" cell takes an equal share of the width that the other cells leave. */
export type CellWidth = number | 'content' | 'flex';

type RowOptions = { gap: number; isCentered?: boolean };
type BoxOptions = { paddingX: number; paddingY: number; color?: string; radius?: number };

/** Stacks elements vertically. An empty element takes no gap. */
export function createStack(elements: Element[], gap = 0): Element {
  return constraints => {
    const blocks = elements.map(element => element(constraints)).filter(block => block.height > 0);
    return {
      width: Math.max(0, ...blocks.map(block => block.width)),
      height: sumDimension(blocks, 'height', gap),
      draw: (canvas, { x, y }) => {
        let blockY = y;
        for (const block of blocks) {
          block.draw(canvas, { x, y: blockY });
          blockY += block.height + gap;
        }
      },
    };
  };
}

/** Places cells side by side, aligned at the top or, with isCentered, centred vertically. */
export function createRow(cells: [CellWidth, Element][], { gap, isCentered }: RowOptions): Element {
  return constraints => {
    const fixedBlocks = cells.map(([width, element]) => {
      if (width === 'flex') {
        return null;
      }
      return width === 'content'
        ? element(constraints)
        : measureAtWidth(element, width, constraints);
    });
    const fixedWidth = sumDimension(fixedBlocks, 'width', gap);
    const flexWidth =
      (constraints.maxWidth - fixedWidth) / fixedBlocks.filter(block => !block).length;
    const blocks = cells.map(
      ([, element], index) => fixedBlocks[index] ?? measureAtWidth(element, flexWidth, constraints)
    );
    const height = Math.max(...blocks.map(block => block.height));
    return {
      width: sumDimension(blocks, 'width', gap),
      height,
      draw: (canvas, { x, y }) => {
        let blockX = x;
        for (const block of blocks) {
          block.draw(canvas, { x: blockX, y: isCentered ? y + (height - block.height) / 2 : y });
          blockX += block.width + gap;
        }
      },
    };
  };
}

/** Places elements side by side, and starts a new line with each one that does not fit. */
export function createFlow(elements: Element[], gap: Point): Element {
  return constraints => {
    const lines: Block[][] = [];
    for (const block of elements.map(element => element(constraints))) {
      const line = lines.at(-1);
      if (line && sumDimension([...line, block], 'width', gap.x) <= constraints.maxWidth) {
        line.push(block);
      } else {
        lines.push([block]);
      }
    }
    const rows = lines.map(line =>
      createRow(
        line.map(block => ['content', () => block]),
        { gap: gap.x }
      )
    );
    return createStack(rows, gap.y)(constraints);
  };
}

/** Pads an element and fills the available width, with an optional background. */
export function createBox(element: Element, options: BoxOptions): Element {
  const { paddingX, paddingY, color, radius } = options;
  return constraints => {
    const block = element({ ...constraints, maxWidth: constraints.maxWidth - 2 * paddingX });
    const size = { width: constraints.maxWidth, height: block.height + 2 * paddingY };
    return {
      ...size,
      draw: (canvas, origin) => {
        if (color) {
          canvas.fillRectangle(origin, size, color, radius);
        }
        block.draw(canvas, { x: origin.x + paddingX, y: origin.y + paddingY });
      },
    };
  };
}

/** Uses the first candidate that fits on one page, or else the last. */
export function selectFittingElement([candidate, ...otherCandidates]: Element[]): Element {
  return constraints => {
    const block = candidate(constraints);
    return block.height <= constraints.maxHeight || otherCandidates.length === 0
      ? block
      : selectFittingElement(otherCandidates)(constraints);
  };
}

function measureAtWidth(element: Element, width: number, constraints: Constraints): Block {
  return { ...element({ ...constraints, maxWidth: width }), width };
}

function sumDimension(blocks: (Block | null)[], dimension: keyof Size, gap: number): number {
  const totalGap = Math.max(0, blocks.length - 1) * gap;
  return blocks.reduce((total, block) => total + (block?.[dimension] ?? 0), totalGap);
}
