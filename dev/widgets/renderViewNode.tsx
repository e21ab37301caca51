import { mdiAlert, mdiClockOutline, mdiCrosshairs, mdiFlag, mdiWalk } from '@mdi/js';
import { type CSSProperties, Fragment, type ReactNode } from 'react';

import type { Modifier, ViewNode } from './appleLayouts';

type Font = { size?: number; textStyle: string; weight?: string; design?: string };

/** The sizes of iOS's text styles at the default text size, in points. */
const TEXT_STYLE_SIZES: Record<string, number> = {
  headline: 17,
  subheadline: 15,
  footnote: 13,
  caption: 12,
};

const SYMBOL_PATHS: Record<string, string> = {
  scope: mdiCrosshairs,
  clock: mdiClockOutline,
  'flag.fill': mdiFlag,
  'figure.walk': mdiWalk,
  'exclamationmark.triangle.fill': mdiAlert,
};

function convertModifier({ name, value }: Modifier): CSSProperties {
  switch (name) {
    case 'font': {
      const { size, textStyle, weight, design } = value as Font;
      return { fontSize: size ?? TEXT_STYLE_SIZES[textStyle], fontWeight: weight, fontFamily: design && 'monospace' };
    }
    case 'foregroundStyle':
      return { color: value as string };
    case 'containerBackground':
      return value === 'clear' ? { height: '100%' } : { background: value as string, padding: 16, height: '100%' };
    case 'activityBackgroundTint':
      return { background: value as string };
    case 'padding':
      return { padding: (value as { all?: number }).all ?? '0 8px' };
    case 'lineLimit':
      return { whiteSpace: 'pre' };
    default:
      return {};
  }
}

function formatAge(ageMs: number, dateStyle: unknown): string {
  const seconds = Math.round(ageMs / 1000);
  if (dateStyle === 'timer') return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return seconds < 60 ? `${seconds} sec` : `${Math.floor(seconds / 60)} min, ${seconds % 60} sec`;
}

/** Approximates SwiftUI's layout in HTML. An element of the class `shrinks` stands for `minimumScaleFactor`. */
export function renderViewNode(node: ViewNode | null, nowMs: number): ReactNode {
  if (!node) return null;
  const { type, props } = node;
  const modifiers = props.modifiers ?? [];
  const style: CSSProperties = Object.assign({}, ...modifiers.map(convertModifier));
  const className = modifiers.some(({ name }) => name === 'minimumScaleFactor') ? 'shrinks' : undefined;

  if (type === 'Spacer') return <div style={{ flex: 1 }} />;
  if (type === 'Image') {
    const size = Number(props.size) * 1.2;
    return (
      <svg viewBox="0 0 24 24" width={size} height={size} style={{ flex: 'none', color: props.color as string }}>
        <path d={SYMBOL_PATHS[props.systemName as string]} fill="currentColor" />
      </svg>
    );
  }
  if (type === 'Text') {
    return (
      <div className={className} style={style}>
        {props.date ? formatAge(nowMs - Number(props.date), props.dateStyle) : (props.children as string)}
      </div>
    );
  }
  const children = ([props.children].flat() as (ViewNode | null)[]).map((child, index) => (
    <Fragment key={index}>{renderViewNode(child, nowMs)}</Fragment>
  ));
  const axis: CSSProperties = type === 'HStack' ? { alignItems: 'center' } : { flexDirection: 'column' };
  return (
    <div className={className} style={{ display: 'flex', gap: props.spacing as number, ...axis, ...style }}>
      {children}
    </div>
  );
}
