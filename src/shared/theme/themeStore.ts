import {create} from 'zustand';
import type {KeyValueStorage} from '../services/KeyValueStorage';

const STORAGE_KEY = 'runboard.themePreference';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const useThemeStore = create<{preference: ThemePreference}>(() => ({preference: 'system'}));

export async function restoreThemePreference(storage: KeyValueStorage): Promise<void> {
  const storedValue = await storage.getItem(STORAGE_KEY);
  useThemeStore.setState({
    preference: THEME_PREFERENCES.find(value => value === storedValue) ?? 'system',
  });
}

export async function saveThemePreference(
  storage: KeyValueStorage,
  preference: ThemePreference,
): Promise<void> {
  useThemeStore.setState({preference});
  await storage.setItem(STORAGE_KEY, preference);
}
