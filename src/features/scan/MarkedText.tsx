import type { ReactElement } from 'react';

import { spellGrid } from '../../lib/coordinates';
import type { CharacterMark } from '../../lib/scan/types';
import { splitByMarks } from '../../lib/scanReview/rowStatus';
import { createStyles, fontFamilies } from '../../theme';
import { Text, type TextProps } from '../../ui';

type MarkedTextProps = { text: string; marks: CharacterMark[]; variant?: TextProps['variant'] };

/** The longest reading that fits a row at the larger size. */
const MAX_LARGE_TEXT_LENGTH = 19;

/** A reading whose doubtful characters are highlighted and underlined, and whose completed part is set lighter. */
export function MarkedText({ text, marks, variant }: MarkedTextProps): ReactElement {
  const styles = useStyles();
  const textVariant = variant ?? (text.length > MAX_LARGE_TEXT_LENGTH ? 'coordinate' : 'coordinateMedium');
  return (
    <Text variant={textVariant} accessibilityLabel={spellGrid(text)} style={styles.text}>
      {splitByMarks(text, marks).map((run, index) =>
        run.kind ? (
          <Text key={index} variant={textVariant} style={run.kind === 'completed' ? styles.completed : styles.doubtful}>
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
  text: { flexGrow: 1 },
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
