import type { ReactElement } from 'react';

import { spellGrid } from '../../lib/coordinates';
import type { CharacterMark } from '../../lib/scan/types';
import { splitByMarks } from '../../lib/scanReview/rowStatus';
import { createStyles, fontFamilies, typography } from '../../theme';
import { Text, type TextProps } from '../../ui';

type MarkedTextProps = { text: string; marks: CharacterMark[]; variant?: TextProps['variant'] };

/** The longest reading that fits a row at the larger size. */
const MAX_LARGE_TEXT_LENGTH = 19;
/** Text scaling stops at this size, in points, at which a grid still fits on one line below its crop. */
const MAX_FONT_SIZE = 28;

/** A reading whose doubtful characters are highlighted and underlined, and whose completed part is set lighter. */
export function MarkedText({ text, marks, variant }: MarkedTextProps): ReactElement {
  const styles = useStyles();
  const textVariant = variant ?? (text.length > MAX_LARGE_TEXT_LENGTH ? 'coordinate' : 'coordinateMedium');
  const textProps = { variant: textVariant, maxFontSizeMultiplier: MAX_FONT_SIZE / typography[textVariant].fontSize };
  return (
    <Text {...textProps} accessibilityLabel={spellGrid(text)}>
      {splitByMarks(text, marks).map((run, index) =>
        run.kind ? (
          <Text key={index} {...textProps} style={run.kind === 'completed' ? styles.completed : styles.doubtful}>
            {run.text}
          </Text>
        ) : (
          run.text
        ),
      )}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  doubtful: {
    color: colors.surface,
    backgroundColor: colors.warning,
    textDecorationLine: 'underline',
  },
  completed: {
    color: colors.primary,
    fontFamily: fontFamilies.mono,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
  },
}));
