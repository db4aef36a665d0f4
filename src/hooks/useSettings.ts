import { createContext, useContext } from 'react';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

export const SettingsContext = createContext(DEFAULT_SETTINGS);

export function useSettings(): Settings {
  return useContext(SettingsContext);
}
