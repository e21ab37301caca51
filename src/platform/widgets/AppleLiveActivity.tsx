import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { AppleCardProps } from './appleProps';

/** The directive makes this function a string, so it can use only its parameters and @expo/ui. */
export function AppleLiveActivity(props: AppleCardProps, environment: LiveActivityEnvironment): LiveActivityLayout {
  'widget';
  const reading = props.reading;
  // The Dynamic Island is always black.
  const colors = props.colors.dark;
  const isStale = props.isStale || environment.isStale === true;
  const warningSymbol = 'exclamationmark.triangle.fill';
  const icon = (
    <Image
      systemName={isStale ? warningSymbol : props.symbolName}
      size={15}
      color={isStale ? colors.warning : colors.primary}
    />
  );

  function renderFigure(text: string, textStyle: 'largeTitle' | 'subheadline'): ReactElement {
    const color = isStale ? colors.textSecondary : colors.text;
    const figureFont = font({ textStyle: textStyle, weight: 'bold', design: 'monospaced' });
    return <Text modifiers={[figureFont, foregroundStyle(color), lineLimit(1), minimumScaleFactor(0.4)]}>{text}</Text>;
  }

  const content = (
    <VStack alignment="leading" spacing={6}>
      <HStack spacing={6}>
        {icon}
        <Text modifiers={[font({ textStyle: 'headline' }), foregroundStyle(colors.primary), lineLimit(1)]}>
          {props.title}
        </Text>
        <Spacer />
      </HStack>
      {reading ? (
        <HStack spacing={12}>
          {renderFigure(reading.figures[0], 'largeTitle')}
          <Spacer minLength={0} />
          {renderFigure(reading.figures[1], 'largeTitle')}
        </HStack>
      ) : (
        <Text modifiers={[font({ textStyle: 'footnote' }), foregroundStyle(colors.text)]}>{props.message}</Text>
      )}
      {reading ? (
        <HStack
          spacing={4}
          modifiers={[font({ textStyle: 'caption' }), foregroundStyle(isStale ? colors.warning : colors.textSecondary)]}
        >
          {isStale ? <Text>{props.lastKnownLabel + ' ·'}</Text> : <Image systemName="clock" size={11} />}
          <Text date={new Date(reading.fixTimeMs)} dateStyle="relative" />
        </HStack>
      ) : null}
    </VStack>
  );

  // The compact presentation has no room for the age, so it drops stale figures.
  const compactFigures = reading && !isStale ? reading.figures : null;
  return {
    banner: <VStack modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.surface)]}>{content}</VStack>,
    compactLeading: compactFigures ? renderFigure(compactFigures[0], 'subheadline') : icon,
    compactTrailing: compactFigures ? renderFigure(compactFigures[1], 'subheadline') : null,
    minimal: icon,
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8 })]}>{content}</VStack>,
  };
}
