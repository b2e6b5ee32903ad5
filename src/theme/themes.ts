import type { DefaultTheme } from 'styled-components/native';
import { type Colors, darkColors, lightColors } from './colors';

declare module 'styled-components/native' {
  export interface DefaultTheme {
    isDark: boolean;
    colors: Colors;
  }
}

export const lightTheme: DefaultTheme = { isDark: false, colors: lightColors };
export const darkTheme: DefaultTheme = { isDark: true, colors: darkColors };
