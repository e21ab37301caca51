import { spacing } from '../../theme';

/** Deeper folders share one indent, so that their names keep enough width. */
const MAX_INDENTED_DEPTH = 3;

export function getIndentStyle(depth: number): { paddingStart: number } {
  return { paddingStart: Math.min(depth, MAX_INDENTED_DEPTH) * spacing.lg };
}
