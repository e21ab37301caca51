import type { ReactElement } from 'react';
import { FlexWidget, type HexColor, TextWidget } from 'react-native-android-widget';

import { type CardReading, type GlanceCard, isCardStale, joinFigures, splitCaption } from '../../lib/glance/snapshot';
import { type GlanceColors, WIDGET_FONT_SIZES } from '../../theme/glanceTheme';
import { radii, spacing } from '../../theme/metrics';
import { fontFamilies } from '../../theme/typography';

export type AndroidWidgetProps = {
  card: GlanceCard;
  lastKnownLabel: string;
  colors: GlanceColors;
  size: { width: number; height: number };
  nowMs: number;
};

/** The advance and the line height of JetBrains Mono, in em. */
const CHARACTER_WIDTH_EM = 0.6;
const LINE_HEIGHT_EM = 1.32;
/** The padding, the title and the two lines below the figures. */
const RESERVED_HEIGHT_DP = 80;
/** Some launchers report a height below the widget's minimum. */
const MIN_FIGURES_HEIGHT_DP = 24;
const CAPTION_HEIGHT_DP = WIDGET_FONT_SIZES.caption * LINE_HEIGHT_EM;
/** A lower widget drops the caption below the figures. */
const MIN_CAPTION_WIDGET_HEIGHT_DP = 140;
/** From this width, the age and the time of the fix share a line. */
const WIDE_WIDGET_WIDTH_DP = 280;

/** Puts the figures on one line or on two, whichever draws them larger. A figure is never cut. */
export function fitFigures(figures: string[], size: AndroidWidgetProps['size']): { lines: string[]; fontSize: number } {
  const [oneLine, twoLines] = [[joinFigures(figures)], figures].map((lines) => {
    const characterCount = Math.max(...lines.map((line) => line.length));
    // One spare character allows for wider glyphs from a fallback font.
    const widthLimit = (size.width - 2 * spacing.md) / ((characterCount + 1) * CHARACTER_WIDTH_EM);
    const heightLimit =
      Math.max(size.height - RESERVED_HEIGHT_DP, MIN_FIGURES_HEIGHT_DP) / (lines.length * LINE_HEIGHT_EM);
    return { lines, fontSize: Math.floor(Math.min(WIDGET_FONT_SIZES.figure, widthLimit, heightLimit)) };
  });
  return twoLines.fontSize > oneLine.fontSize ? twoLines : oneLine;
}

function renderLine(text: string, color: string, fontSize: number, fontWeight: '500' | 'bold'): ReactElement {
  const style = { color: color as HexColor, fontSize, fontWeight };
  return <TextWidget text={text} maxLines={1} truncate="END" allowFontScaling={false} style={style} />;
}

function renderFigures({ card, colors, size, nowMs }: AndroidWidgetProps, reading: CardReading): ReactElement {
  const captionLine = size.height >= MIN_CAPTION_WIDGET_HEIGHT_DP ? splitCaption(card).captionLine : '';
  const extraLineCount = (captionLine === '' ? 0 : 1) - (size.width >= WIDE_WIDGET_WIDTH_DP ? 1 : 0);
  const height = size.height - extraLineCount * CAPTION_HEIGHT_DP;
  const { lines, fontSize } = fitFigures(reading.figures, { width: size.width, height });
  const color = (isCardStale(card, nowMs) ? colors.textSecondary : colors.text) as HexColor;
  const style = { color, fontSize, fontFamily: fontFamilies.monoBold };
  return (
    <FlexWidget>
      <TextWidget text={lines.join('\n')} allowFontScaling={false} style={style} />
      {captionLine !== '' && renderLine(captionLine, colors.textSecondary, WIDGET_FONT_SIZES.caption, '500')}
    </FlexWidget>
  );
}

/** The widget is an image that stays until the next update, so it calls every fix the last known one. */
function renderAge({ lastKnownLabel, colors, size }: AndroidWidgetProps, reading: CardReading): ReactElement {
  const rowStyle = { width: 'match_parent', flexDirection: 'row', justifyContent: 'space-between' } as const;
  return (
    <FlexWidget style={size.width >= WIDE_WIDGET_WIDTH_DP ? rowStyle : {}}>
      {renderLine(reading.minimumAgeText || lastKnownLabel, colors.warning, WIDGET_FONT_SIZES.caption, 'bold')}
      {renderLine(reading.fixTimeText, colors.textSecondary, WIDGET_FONT_SIZES.caption, '500')}
    </FlexWidget>
  );
}

/** A long title is truncated, and never the accuracy. */
function renderHeader({ card, colors }: AndroidWidgetProps): ReactElement {
  const { accuracyText } = splitCaption(card);
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center' }}>
      <FlexWidget style={{ flex: 1 }}>
        {renderLine(card.title, colors.primary, WIDGET_FONT_SIZES.title, 'bold')}
      </FlexWidget>
      {accuracyText !== '' && renderLine(accuracyText, colors.textSecondary, WIDGET_FONT_SIZES.caption, '500')}
    </FlexWidget>
  );
}

export function AndroidWidget(props: AndroidWidgetProps): ReactElement {
  const { card, colors, lastKnownLabel } = props;
  const { title, url, reading, message } = card;
  const spokenParts = reading ? [reading.accessibilityLabel, lastKnownLabel, reading.fixTimeText] : [message];
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={[title, ...spokenParts].join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: spacing.md,
        borderRadius: radii.card,
        backgroundColor: colors.surface as HexColor,
      }}
    >
      {renderHeader(props)}
      <FlexWidget style={{ flex: 1, justifyContent: 'center' }}>
        {reading ? (
          renderFigures(props, reading)
        ) : (
          <TextWidget text={message} style={{ color: colors.text as HexColor, fontSize: WIDGET_FONT_SIZES.message }} />
        )}
      </FlexWidget>
      {reading && renderAge(props, reading)}
    </FlexWidget>
  );
}
