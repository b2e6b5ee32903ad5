import type { ReactNode } from 'react';
import { Appearance, Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';
import {
  applyPageTheme,
  getSystemTheme,
  subscribeToSystemTheme,
  type ThemeName,
} from '../pages/pageTheme';

/** The phone's display settings. react-native-web has no API for either, so its own are wrapped. */
export interface DisplayControls {
  setTheme(theme: ThemeName): Promise<void>;
  setFontScale(fontScale: number): Promise<void>;
}

interface ForwardRefText {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextComponent(component: unknown, fontScaleStore: StoreApi<number>): void {
  const textComponent = component as ForwardRefText;
  const renderUnscaledText = textComponent.render;

  textComponent.render = function ScaledText(props, ref) {
    const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier || Infinity;
    const scale = Math.min(useStore(fontScaleStore), maxScale);
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scaledStyle = scale !== 1 && {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return renderUnscaledText({ ...props, style: [props.style, scaledStyle] }, ref);
  };
}

function reportFontScale(fontScaleStore: StoreApi<number>): void {
  const getUnscaledDimensions = Dimensions.get;
  const addUnscaledListener = Dimensions.addEventListener.bind(Dimensions);
  Dimensions.get = name => ({
    ...getUnscaledDimensions(name),
    fontScale: fontScaleStore.getState(),
  });
  Dimensions.addEventListener = (type, listener) =>
    addUnscaledListener(type, () =>
      listener({ window: Dimensions.get('window'), screen: Dimensions.get('screen') }),
    );
}

function installFontScale(): DisplayControls['setFontScale'] {
  const fontScaleStore = createStore(() => 1);
  reportFontScale(fontScaleStore);
  scaleTextComponent(Text, fontScaleStore);
  scaleTextComponent(TextInput, fontScaleStore);

  return async fontScale => {
    if (!(fontScale >= 0.5 && fontScale <= 4)) {
      throw new RangeError(`fontScale must be a number from 0.5 to 4, received ${fontScale}`);
    }
    fontScaleStore.setState(fontScale);
    // `useWindowDimensions` reads the dimensions again only after a resize.
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}

function installTheme(): DisplayControls['setTheme'] {
  const themeStore = createStore(getSystemTheme);
  Appearance.getColorScheme = themeStore.getState;
  Appearance.addChangeListener = listener => ({
    remove: themeStore.subscribe(colorScheme => listener({ colorScheme })),
  });
  applyPageTheme(themeStore.getState());
  themeStore.subscribe(applyPageTheme);
  subscribeToSystemTheme(() => themeStore.setState(getSystemTheme()));

  return async theme => themeStore.setState(theme);
}

/** Call once, before the first render. */
export function installDisplayControls(): DisplayControls {
  return { setTheme: installTheme(), setFontScale: installFontScale() };
}
