import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { AppleCardProps } from './appleProps';

/**
 * The directive makes this function a string that the widget extension evaluates, so it can use only its parameters
 * and @expo/ui, and no escape sequence, which the conversion breaks. The gallery's placeholder has no props.
 */
export function AppleWidget(
  props: AppleCardProps | Record<string, never>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  if (!props.colors) return <Image systemName="scope" modifiers={[containerBackground('clear', 'widget')]} />;

  const reading = props.reading;
  const isLockScreen = environment.widgetFamily === 'accessoryRectangular';
  const isSmall = environment.widgetFamily === 'systemSmall';
  const homeScreenColors = environment.colorScheme === 'dark' ? props.colors.dark : props.colors.light;
  const isVibrant = isLockScreen || environment.widgetRenderingMode === 'vibrant';
  const colors = isVibrant ? props.colors.vibrant : homeScreenColors;
  const ageColor = props.isStale ? colors.warning : colors.textSecondary;
  const homeScreenFigureSize = isSmall ? 30 : 46;
  const figureModifiers = [
    font({ size: isLockScreen ? 22 : homeScreenFigureSize, weight: 'bold', design: 'monospaced' }),
    foregroundStyle(props.isStale ? colors.textSecondary : colors.text),
    lineLimit(isSmall ? 2 : 1),
    minimumScaleFactor(0.3),
  ];
  const captionModifiers = [font({ textStyle: 'caption' }), lineLimit(1), minimumScaleFactor(0.6)];
  const fullFrame = frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'topLeading' });
  // iOS 16 has no content margins and ignores containerBackground.
  const needsOwnBackground = !isLockScreen && !environment.widgetContentMargins;
  const containerModifiers = needsOwnBackground
    ? [padding({ all: 16 }), fullFrame, background(colors.surface)]
    : [fullFrame, containerBackground(isLockScreen ? 'clear' : colors.surface, 'widget')];

  return (
    <VStack
      alignment="leading"
      spacing={isLockScreen ? 0 : 2}
      modifiers={containerModifiers.concat(widgetURL(props.url))}
    >
      <HStack
        spacing={4}
        modifiers={[font({ textStyle: 'subheadline', weight: 'bold' }), foregroundStyle(colors.primary)]}
      >
        <Image systemName={props.symbolName} size={13} />
        <Text modifiers={[lineLimit(1), minimumScaleFactor(0.6)]}>{props.title}</Text>
      </HStack>
      <Spacer minLength={0} />
      {reading ? (
        <Text modifiers={figureModifiers.concat(accessibilityLabel(reading.accessibilityLabel))}>
          {isSmall ? props.stackedFigures : props.inlineFigures}
        </Text>
      ) : (
        <Text modifiers={[font({ textStyle: 'footnote' }), foregroundStyle(colors.text), minimumScaleFactor(0.7)]}>
          {props.message}
        </Text>
      )}
      {props.captionLine && !isLockScreen ? (
        <Text modifiers={captionModifiers.concat(foregroundStyle(colors.textSecondary))}>{props.captionLine}</Text>
      ) : null}
      <Spacer minLength={0} />
      {reading ? (
        <HStack spacing={4} modifiers={captionModifiers.concat(foregroundStyle(ageColor))}>
          <Image systemName={props.isStale ? 'exclamationmark.triangle.fill' : 'clock'} size={11} />
          {props.isStale && !isSmall && !isLockScreen ? <Text>{props.lastKnownLabel + ' ·'}</Text> : null}
          <Text date={new Date(reading.fixTimeMs)} dateStyle="relative" />
          <Spacer minLength={0} />
          {props.accuracyText ? <Text>{props.accuracyText}</Text> : null}
        </HStack>
      ) : null}
    </VStack>
  );
}
