import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

/**
 * Simulates the system's text size, which react-native-web ignores. It wraps the components
 * because CSS cannot see `allowFontScaling`, which icons turn off, or `maxFontSizeMultiplier`.
 */
export function applyTextScale(textScale: number): void {
  if (textScale === 1) return;

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleProps(props, textScale), ref);
  }

  const reportFontScale = () => (Dimensions.get('window').fontScale = textScale);
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}

function scaleProps(props: TextProps, textScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(textScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  return {
    ...props,
    style: [
      props.style,
      fontSize !== undefined && { fontSize: fontSize * scale },
      lineHeight !== undefined && { lineHeight: lineHeight * scale },
    ],
  };
}
