import type { UnitSystem } from '@/domain/units';
import type { FontFamily } from '@/theme/tokens';

export type ReportOptions = {
  /** Also selects the page size: A4 for metric, Letter for US. */
  unitSystem: UnitSystem;
  createdAt: Date;
  readFont: (fontFamily: FontFamily) => Promise<Uint8Array>;
  /** Receives increasing values that end at 1. */
  onProgress: (fraction: number) => void;
};
