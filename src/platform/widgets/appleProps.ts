import {
  type CardReading,
  type GlanceCard,
  type GlanceSnapshot,
  isCardStale,
  joinFigures,
  splitCaption,
} from '../../lib/glance/snapshot';
import { DAY_MS } from '../../lib/time/durations';
import { getGlanceColorSchemes, type GlanceColorSchemes } from '../../theme/glanceTheme';

/** expo-widgets stores these in UserDefaults, which cannot hold null or undefined. */
export type AppleCardProps = Omit<GlanceCard, 'reading'> & {
  reading?: CardReading;
  /** One figure per line, with non-breaking spaces inside a figure. */
  stackedFigures: string;
  inlineFigures: string;
  accuracyText: string;
  captionLine: string;
  symbolName: 'scope' | 'flag.fill' | 'figure.walk';
  isStale: boolean;
  lastKnownLabel: string;
  colors: GlanceColorSchemes;
};

export type TimelineEntry = { date: Date; props: AppleCardProps };

/** WidgetKit spends a reload when a timeline ends, so the last entry is far ahead. */
const TIMELINE_LENGTH_MS = 7 * DAY_MS;

/** None is an arrow, which would seem to point at the target. */
function getSymbolName(snapshot: GlanceSnapshot, card: GlanceCard): AppleCardProps['symbolName'] {
  if (card === snapshot.grid) return 'scope';
  return card === snapshot.target ? 'flag.fill' : 'figure.walk';
}

export function createCardProps(snapshot: GlanceSnapshot, card: GlanceCard, timeMs: number): AppleCardProps {
  const { reading, ...text } = card;
  const figures = reading?.figures ?? [];
  return {
    ...text,
    ...(reading && { reading }),
    stackedFigures: figures.map((figure) => figure.replaceAll(' ', '\u00a0')).join('\n'),
    inlineFigures: joinFigures(figures),
    ...splitCaption(card),
    symbolName: getSymbolName(snapshot, card),
    isStale: isCardStale(card, timeMs),
    lastKnownLabel: snapshot.labels.lastKnown,
    colors: getGlanceColorSchemes(snapshot.nightMode),
  };
}

/** Includes the change to last known, so that it happens while the app is not running. */
export function createTimeline(snapshot: GlanceSnapshot, card: GlanceCard, nowMs: number): TimelineEntry[] {
  const staleTimesMs = card.reading && !isCardStale(card, nowMs) ? [card.reading.staleAtMs] : [];
  return [nowMs, ...staleTimesMs, nowMs + TIMELINE_LENGTH_MS].map((timeMs) => ({
    date: new Date(timeMs),
    props: createCardProps(snapshot, card, timeMs),
  }));
}
