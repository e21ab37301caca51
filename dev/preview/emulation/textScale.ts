import { createContext, createElement, use, useImperativeHandle, useLayoutEffect, useRef, type RefObject } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps, type TextStyle } from 'react-native';
import { useStore } from 'zustand';

import { simulator } from '../simulator/simulator';
import { overrideRender, type RenderFunction } from './overrideRender';

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

const DEFAULT_FONT_SIZE = 14;
const SHRINK_STEP = 0.04;
const DEFAULT_MINIMUM_FONT_SCALE = 0.3;

/** The scaling props of the enclosing text, which nested text inherits. Null outside text. */
const ParentTextContext = createContext<ScalingProps | null>(null);

function scaleStyle(style: TextProps['style'], scale: number, isNested: boolean): TextStyle {
  const { fontSize = isNested ? undefined : DEFAULT_FONT_SIZE, lineHeight } = StyleSheet.flatten(style) ?? {};
  return {
    ...(fontSize !== undefined && { fontSize: fontSize * scale }),
    ...(lineHeight !== undefined && { lineHeight: lineHeight * scale }),
  };
}

function isOverflowing(element: HTMLElement): boolean {
  const halfLineHeight = parseFloat(getComputedStyle(element).fontSize) / 2;
  return element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + halfLineHeight;
}

function shrinkToFit(element: HTMLElement, minimumScale: number): void {
  element.style.zoom = '';
  for (let scale = 1 - SHRINK_STEP; scale >= minimumScale && isOverflowing(element); scale -= SHRINK_STEP) {
    element.style.zoom = String(scale);
  }
}

function useShrinkToFit(elementRef: RefObject<HTMLElement | null>, props: TextProps): void {
  useLayoutEffect(() => {
    const element = elementRef.current;
    if (!props.adjustsFontSizeToFit || !element?.parentElement) return;
    // The observer also fires once when it starts.
    const observer = new ResizeObserver(() =>
      requestAnimationFrame(() => shrinkToFit(element, props.minimumFontScale ?? DEFAULT_MINIMUM_FONT_SCALE)),
    );
    observer.observe(element.parentElement);
    return () => observer.disconnect();
  });
}

function createScaledRender(render: RenderFunction<TextProps>): RenderFunction<TextProps> {
  return function ScaledText(props, ref) {
    const parentProps = use(ParentTextContext);
    const textScale = useStore(simulator, (state) => state.textScale);
    const elementRef = useRef<HTMLElement>(null);
    useImperativeHandle(ref, () => elementRef.current as HTMLElement, []);
    useShrinkToFit(elementRef, props);

    const allowFontScaling = props.allowFontScaling ?? parentProps?.allowFontScaling ?? true;
    const maxFontSizeMultiplier = props.maxFontSizeMultiplier ?? parentProps?.maxFontSizeMultiplier;
    const scale = allowFontScaling ? Math.min(textScale, maxFontSizeMultiplier || Infinity) : 1;
    const style = scale === 1 ? props.style : [props.style, scaleStyle(props.style, scale, parentProps !== null)];
    const element = render({ ...props, style }, elementRef);
    return createElement(ParentTextContext, { value: { allowFontScaling, maxFontSizeMultiplier } }, element);
  };
}

function applyFontScale(): void {
  Dimensions.get('window').fontScale = simulator.getState().textScale;
}

/** Emulates the system text size and `adjustsFontSizeToFit`, neither of which React Native for Web implements. */
export function emulateTextScale(): void {
  overrideRender(Text, createScaledRender);
  overrideRender(TextInput, createScaledRender);

  applyFontScale();
  // Each resize resets fontScale. This listener is the first, so the others see the simulated value.
  Dimensions.addEventListener('change', applyFontScale);
  simulator.subscribe((state, previous) => {
    if (state.textScale !== previous.textScale) window.visualViewport?.dispatchEvent(new Event('resize'));
  });
}
