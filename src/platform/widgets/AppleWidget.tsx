import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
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
  const colors = isLockScreen ? props.colors.lockScreen : homeScreenColors;
  const ageColor = props.isStale ? colors.warning : colors.textSecondary;
  const figureModifiers = [
    font({ textStyle: isLockScreen ? 'title3' : 'largeTitle', weight: 'bold', design: 'monospaced' }),
    foregroundStyle(props.isStale ? colors.textSecondary : colors.text),
    lineLimit(isSmall ? 2 : 1),
    minimumScaleFactor(0.3),
  ];
  const captionModifiers = [font({ textStyle: 'caption' }), lineLimit(1), minimumScaleFactor(0.6)];

  return (
    <VStack
      alignment="leading"
      spacing={isLockScreen ? 0 : 2}
      modifiers={[
        frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'topLeading' }),
        containerBackground(isLockScreen ? 'clear' : colors.surface, 'widget'),
        widgetURL(props.url),
      ]}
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
          {isSmall ? props.stackedFigures : reading.figures.join(' ')}
        </Text>
      ) : (
        <Text modifiers={[font({ textStyle: 'footnote' }), foregroundStyle(colors.text), minimumScaleFactor(0.7)]}>
          {props.message}
        </Text>
      )}
      <Spacer minLength={0} />
      {reading ? (
        <HStack spacing={4} modifiers={captionModifiers.concat(foregroundStyle(ageColor))}>
          <Image systemName={props.isStale ? 'exclamationmark.triangle.fill' : 'clock'} size={11} />
          {props.isStale && !isSmall ? <Text>{props.lastKnownLabel + ' ·'}</Text> : null}
          <Text date={new Date(reading.fixTimeMs)} dateStyle="relative" />
          <Spacer minLength={0} />
          {isLockScreen && props.isStale ? null : <Text>{reading.caption}</Text>}
        </HStack>
      ) : null}
    </VStack>
  );
}
