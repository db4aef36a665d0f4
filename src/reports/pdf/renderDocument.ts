import { PageSizes, PDFDocument } from 'pdf-lib';
import { FONT_FAMILIES } from '@/theme/tokens';
import type { ReportOptions } from '../reportOptions';
import { embedFont } from './fonts';
import { PageCanvas } from './pageCanvas';
import { APP_NAME, createPageFooter, createPageHeader, PAGE_MARGIN } from './pageFrame';
import { Paginator, type Section } from './paginator';
import { createProgressReporter } from './progressReporter';

const PAGE_SIZES = { metric: PageSizes.A4, us: PageSizes.Letter };
const CONTENT_PADDING_Y = 18;
const FOOTER_HEIGHT = 34;

/** The fraction of the work that is complete after each stage. */
const PROGRESS = { firstFont: 0.25, fonts: 0.45, layout: 0.7, drawing: 0.95 };

type DocumentContent = { title: string; subtitle: string; sections: Section[] };

export async function renderDocument(
  { title, subtitle, sections }: DocumentContent,
  { unitSystem, createdAt, readFont, onProgress }: ReportOptions
): Promise<Uint8Array> {
  const reportProgress = createProgressReporter(onProgress);
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(`${title} · ${subtitle}`);
  pdf.setCreator(APP_NAME);
  pdf.setCreationDate(createdAt);
  pdf.setLanguage('en');

  const regular = await embedFont(pdf, await readFont(FONT_FAMILIES.regular));
  await reportProgress(PROGRESS.firstFont);
  const semiBold = await embedFont(pdf, await readFont(FONT_FAMILIES.semiBold));
  await reportProgress(PROGRESS.fonts);
  const fonts = { regular, semiBold };

  const [width, height] = PAGE_SIZES[unitSystem];
  const header = createPageHeader(title, subtitle)({ fonts, maxWidth: width, maxHeight: height });
  const contentY = header.height + CONTENT_PADDING_Y;
  const footerY = height - FOOTER_HEIGHT;
  const constraints = {
    fonts,
    maxWidth: width - 2 * PAGE_MARGIN,
    maxHeight: footerY - CONTENT_PADDING_Y - contentY,
  };

  const paginator = new Paginator(constraints);
  for (const [index, section] of sections.entries()) {
    paginator.addSection(section);
    await reportProgress(
      interpolateValue(PROGRESS.fonts, PROGRESS.layout, (index + 1) / sections.length)
    );
  }

  const pageCount = paginator.pages.length;
  for (const [index, blocks] of paginator.pages.entries()) {
    const pageNumber = index + 1;
    const canvas = new PageCanvas(pdf.addPage([width, height]), fonts);
    header.draw(canvas, { x: 0, y: 0 });
    blocks.forEach(({ block, y }) => block.draw(canvas, { x: PAGE_MARGIN, y: contentY + y }));
    const { hasMissingCharacters } = canvas;
    const footer = createPageFooter({ createdAt, pageNumber, pageCount, hasMissingCharacters });
    footer(constraints).draw(canvas, { x: PAGE_MARGIN, y: footerY });
    canvas.finishPage();
    await reportProgress(
      interpolateValue(PROGRESS.layout, PROGRESS.drawing, pageNumber / pageCount)
    );
  }

  const bytes = await pdf.save({ useObjectStreams: false });
  onProgress(1);
  return bytes;
}

function interpolateValue(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
