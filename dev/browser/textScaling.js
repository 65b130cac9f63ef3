// react-native-web reports a fontScale of 1, and ignores allowFontScaling, maxFontSizeMultiplier
// and adjustsFontSizeToFit. This module can go once it implements them.
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const DEFAULT_BROWSER_FONT_SIZE = 16;
const MIN_FITTED_FONT_SIZE = 4;

const getFontSize = (element) => parseFloat(getComputedStyle(element).fontSize);
const fontScale = getFontSize(document.documentElement) / DEFAULT_BROWSER_FONT_SIZE;

/** As on Android, `maxFontSizeMultiplier` limits fontSize but not lineHeight. iOS limits both. */
function scaleTextProps(props) {
  const { style, allowFontScaling = true, maxFontSizeMultiplier = Infinity } = props;
  if (!allowFontScaling) return props;

  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  const scaledStyle = {
    fontSize: fontSize && fontSize * Math.min(fontScale, maxFontSizeMultiplier),
    lineHeight: lineHeight ? lineHeight * fontScale : 'normal',
  };
  return { ...props, style: [style, scaledStyle] };
}

function shrinkToFit(element) {
  const initialFontSize = element.style.fontSize;
  let fontSize = getFontSize(element);
  while (element.scrollWidth > element.clientWidth && fontSize > MIN_FITTED_FONT_SIZE) {
    fontSize -= 1;
    element.style.fontSize = `${fontSize}px`;
  }
  return () => {
    element.style.fontSize = initialFontSize;
  };
}

/** Makes the browser's font size setting act as the phone's text size setting: 32 px is 200%. */
export function enableTextScaling() {
  // Fitting text forces a layout, which would distort the benchmark at the default size.
  if (fontScale === 1) return;

  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScale;
  });

  const renderTextInput = TextInput.render;
  TextInput.render = (props, ref) => renderTextInput(scaleTextProps(props), ref);

  const renderText = Text.render;
  Text.render = function ScaledText(props, ref) {
    const elementRef = useRef(null);
    useImperativeHandle(ref, () => elementRef.current, []);
    useLayoutEffect(() => {
      if (props.adjustsFontSizeToFit) return shrinkToFit(elementRef.current);
    });
    return renderText(scaleTextProps(props), elementRef);
  };
}
