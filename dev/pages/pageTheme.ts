import { darkColors, lightColors } from '../../src/theme/colors';

export type ThemeName = 'light' | 'dark';

const darkSchemeQuery = window.matchMedia('(prefers-color-scheme: dark)');

export function getSystemTheme(): ThemeName {
  return darkSchemeQuery.matches ? 'dark' : 'light';
}

export function subscribeToSystemTheme(listener: () => void): () => void {
  darkSchemeQuery.addEventListener('change', listener);
  return () => darkSchemeQuery.removeEventListener('change', listener);
}

/** Exposes the app's colour tokens to the page's style sheets as CSS custom properties. */
export function applyPageTheme(theme: ThemeName): void {
  const { style } = document.documentElement;
  style.colorScheme = theme;
  for (const [name, color] of Object.entries(theme === 'dark' ? darkColors : lightColors)) {
    style.setProperty(`--${name}`, color);
  }
}
