import { z } from 'zod';
import { UNIT_SYSTEMS } from './units';

export const THEME_MODES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  unitSystem: z.enum(UNIT_SYSTEMS),
  themeMode: z.enum(THEME_MODES),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { unitSystem: 'metric', themeMode: 'system' };
