import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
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
  const ageStyle = foregroundStyle(isStale ? colors.warning : colors.textSecondary);
  const icon = (
    <Image
      systemName={isStale ? 'exclamationmark.triangle.fill' : props.symbolName}
      size={15}
      color={isStale ? colors.warning : colors.primary}
    />
  );

  function renderFigure(text: string, size: number): ReactElement {
    const color = isStale ? colors.textSecondary : colors.text;
    const figureFont = font({ size: size, weight: 'bold', design: 'monospaced' });
    return <Text modifiers={[figureFont, foregroundStyle(color), lineLimit(1), minimumScaleFactor(0.4)]}>{text}</Text>;
  }

  /** The small size is for the watch's Smart Stack and CarPlay. */
  function renderContent(isSmall: boolean): ReactElement {
    const figureSize = isSmall ? 18 : 34;
    const titleFont = font({ textStyle: isSmall ? 'footnote' : 'headline', weight: 'bold' });
    const messageModifiers = [font({ textStyle: 'footnote' }), foregroundStyle(colors.text), minimumScaleFactor(0.7)];
    return (
      <VStack alignment="leading" spacing={isSmall ? 1 : 6}>
        <HStack spacing={6}>
          {icon}
          <Text modifiers={[titleFont, foregroundStyle(colors.primary), lineLimit(1)]}>{props.title}</Text>
          <Spacer />
        </HStack>
        {reading ? (
          <HStack spacing={4}>
            {renderFigure(reading.figures[0], figureSize)}
            <Spacer minLength={0} />
            {renderFigure(reading.figures[1], figureSize)}
          </HStack>
        ) : (
          <Text modifiers={messageModifiers}>{props.message}</Text>
        )}
        {reading ? (
          <HStack spacing={4} modifiers={[font({ textStyle: 'caption' }), ageStyle]}>
            {isStale && !isSmall ? <Text>{props.lastKnownLabel + ' ·'}</Text> : <Image systemName="clock" size={11} />}
            <Text date={new Date(reading.fixTimeMs)} dateStyle="relative" />
            <Spacer minLength={0} />
            {props.captionLine && !isSmall && !isStale ? (
              <Text modifiers={[lineLimit(1)]}>{props.captionLine}</Text>
            ) : null}
          </HStack>
        ) : null}
      </VStack>
    );
  }

  /** The system counts this age after a crash too. Without the frame, a timer stretches the island across the screen. */
  function renderCompactAge(fixTimeMs: number): ReactElement {
    return (
      <HStack spacing={2} modifiers={[font({ size: 11 }), ageStyle, frame({ width: 54, alignment: 'leading' })]}>
        <Image systemName="clock" size={9} />
        <Text date={new Date(fixTimeMs)} dateStyle="timer" modifiers={[lineLimit(1), minimumScaleFactor(0.6)]} />
      </HStack>
    );
  }

  const tint = activityBackgroundTint(colors.surface);
  // The compact presentation has no room for the last known label, so it drops stale figures.
  const compactFigures = reading && !isStale ? reading.figures : null;
  return {
    banner: <VStack modifiers={[padding({ all: 16 }), tint]}>{renderContent(false)}</VStack>,
    bannerSmall: <VStack modifiers={[padding({ all: 8 }), tint]}>{renderContent(true)}</VStack>,
    compactLeading: compactFigures ? renderFigure(compactFigures[0], 15) : icon,
    compactTrailing: reading ? (
      <VStack alignment="leading" spacing={0}>
        {compactFigures ? renderFigure(compactFigures[1], 13) : null}
        {renderCompactAge(reading.fixTimeMs)}
      </VStack>
    ) : null,
    minimal: icon,
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8 })]}>{renderContent(false)}</VStack>,
  };
}
