import { useEffect, useLayoutEffect, useState } from 'react';
import {
  applyPageTheme,
  getSystemTheme,
  subscribeToSystemTheme,
  type ThemeName,
} from '../pages/pageTheme';
import type { PreviewControls } from '../phone/previewControls';
import type { PhoneSize } from './PhoneFrame';

export interface DisplaySettings {
  theme: ThemeName;
  phoneSize: PhoneSize;
  fontScale: number;
  setTheme(theme: ThemeName): void;
  setPhoneSize(size: PhoneSize): void;
  setFontScale(fontScale: number): void;
}

function getFontScaleParameter(): number {
  return Number(new URLSearchParams(window.location.search).get('fontScale') ?? 1);
}

export function useDisplaySettings(controls: PreviewControls | null): DisplaySettings {
  const [theme, setTheme] = useState(getSystemTheme);
  const [phoneSize, setPhoneSize] = useState<PhoneSize>('regular');
  const [fontScale, setFontScale] = useState(getFontScaleParameter);

  useEffect(() => subscribeToSystemTheme(() => setTheme(getSystemTheme())), []);

  useLayoutEffect(() => {
    applyPageTheme(theme);
    controls?.setTheme(theme);
    controls?.setFontScale(fontScale);
  }, [controls, theme, fontScale]);

  return { theme, phoneSize, fontScale, setTheme, setPhoneSize, setFontScale };
}
