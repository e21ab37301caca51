import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UprightImage } from '../../services/images';
import { radii, spacing, TOUCH_TARGET } from '../../theme';
import { Row } from '../../ui';
import { PhotoOverview, type PhotoOverviewProps } from './PhotoOverview';

type ScanStageProps = Pick<PhotoOverviewProps, 'rowBoxes' | 'focusBoxes' | 'onPressRow'> & {
  headerHeight: number;
  image: UprightImage | null;
  /** Floats over the bottom of the photo. */
  controls?: ReactNode;
};

/** The least share of the screen's height, including the header. */
const MIN_HEIGHT = '37%';
const CONTROLS_HEIGHT = TOUCH_TARGET + spacing.sm;

/** The area above the panel. It shows the photo, or else lets the camera behind it show. */
export function ScanStage({ headerHeight, image, controls, ...overviewProps }: ScanStageProps): ReactElement {
  const insets = { top: headerHeight, bottom: radii.sheet + (controls ? CONTROLS_HEIGHT : 0) };
  return (
    <View style={styles.stage}>
      {image && <PhotoOverview image={image} insets={insets} {...overviewProps} />}
      <Row isWrapping style={styles.controls}>
        {controls}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // The photo continues behind the panel's rounded corners.
  stage: { flexGrow: 1, minHeight: MIN_HEIGHT, justifyContent: 'flex-end', marginBottom: -radii.sheet },
  controls: {
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingBottom: radii.sheet + spacing.sm,
    pointerEvents: 'box-none',
  },
});
