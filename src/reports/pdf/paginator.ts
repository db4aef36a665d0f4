import type { Block, Constraints, Element } from './layout';

const SECTION_GAP = 24;

/** A page break can fall between rows, but not between a heading and its first row. */
export type Section = {
  heading: Element;
  /** Starts each further page of the section. Defaults to `heading`. */
  repeatedHeading?: Element;
  rows: Element[];
  /** "ifSplit" starts a new page unless the whole section fits on the current one. */
  pageBreakBefore?: 'always' | 'ifSplit';
};

/** `y` is measured from the top of the content area. */
type PositionedBlock = { block: Block; y: number };

export class Paginator {
  readonly pages: PositionedBlock[][] = [[]];
  private nextY = 0;

  constructor(private readonly constraints: Constraints) {}

  addSection({ heading, repeatedHeading = heading, rows, pageBreakBefore }: Section): void {
    const blocks = [heading, ...rows].map(element => element(this.constraints));
    const leadingBlocks = blocks.slice(0, 2);
    const requiredBlocks = pageBreakBefore === 'ifSplit' ? blocks : leadingBlocks;
    if (this.nextY > 0 && (pageBreakBefore === 'always' || !this.hasSpaceFor(requiredBlocks))) {
      this.startPage();
    }
    leadingBlocks.forEach(block => this.appendBlock(block));
    for (const block of blocks.slice(leadingBlocks.length)) {
      if (!this.hasSpaceFor([block])) {
        this.startPage();
        this.appendBlock(repeatedHeading(this.constraints));
      }
      this.appendBlock(block);
    }
    this.nextY += SECTION_GAP;
  }

  private hasSpaceFor(blocks: Block[]): boolean {
    return blocks.reduce((y, block) => y + block.height, this.nextY) <= this.constraints.maxHeight;
  }

  private startPage(): void {
    this.pages.push([]);
    this.nextY = 0;
  }

  private appendBlock(block: Block): void {
    this.pages[this.pages.length - 1].push({ block, y: this.nextY });
    this.nextY += block.height;
  }
}
