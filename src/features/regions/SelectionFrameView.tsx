import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { MapSize, Point } from '../../lib/map/types';
import type { FrameCorner, SelectionFrame } from '../../lib/regions/selectionFrame';
import { createStyles, leftToRight, radii, TOUCH_TARGET, withOpacity } from '../../theme';

type SelectionFrameViewProps = {
  frame: SelectionFrame;
  size: MapSize;
  onMoveCorner: (corner: FrameCorner, delta: Point) => void;
};

const CORNERS: FrameCorner[] = [
  { horizontal: 'left', vertical: 'top' },
  { horizontal: 'right', vertical: 'top' },
  { horizontal: 'right', vertical: 'bottom' },
  { horizontal: 'left', vertical: 'bottom' },
];
const HANDLE_SIZE = 22;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** In screen points, along each axis. */
const ADJUST_STEP = 24;

/** A screen reader's increment moves the corner outwards, and its decrement inwards. */
function getAdjustDelta({ horizontal, vertical }: FrameCorner, actionName: string): Point {
  const step = actionName === 'increment' ? ADJUST_STEP : -ADJUST_STEP;
  return { x: horizontal === 'right' ? step : -step, y: vertical === 'bottom' ? step : -step };
}

/** Dims the map outside the frame. Only the handles take touches, so the map still pans and zooms under it. */
export function SelectionFrameView({ frame, size, onMoveCorner }: SelectionFrameViewProps): ReactElement {
  const { t } = useTranslation('regions');
  const styles = useStyles();
  const edges = {
    left: Math.round(frame.left * size.width),
    top: Math.round(frame.top * size.height),
    right: Math.round(frame.right * size.width),
    bottom: Math.round(frame.bottom * size.height),
  };
  const { left, top, right, bottom } = edges;
  const height = bottom - top;

  return (
    <View style={styles.overlay}>
      <View style={[styles.scrim, { left: 0, right: 0, top: 0, height: top }]} />
      <View style={[styles.scrim, { left: 0, right: 0, top: bottom, bottom: 0 }]} />
      <View style={[styles.scrim, { left: 0, width: left, top, height }]} />
      <View style={[styles.scrim, { left: right, right: 0, top, height }]} />
      <View style={[styles.outline, { left, top, width: right - left, height }]} />
      {CORNERS.map((corner) => {
        const cornerName = `${corner.vertical}-${corner.horizontal}` as const;
        const testId = `frame-${cornerName}`;
        const pan = Gesture.Pan()
          .runOnJS(true)
          .minDistance(0)
          .withTestId(testId)
          .onChange(({ changeX, changeY }) => onMoveCorner(corner, { x: changeX, y: changeY }));
        const position = {
          left: edges[corner.horizontal] - TOUCH_TARGET / 2,
          top: edges[corner.vertical] - TOUCH_TARGET / 2,
        };
        return (
          <GestureDetector key={testId} gesture={pan}>
            <View
              accessible
              accessibilityRole="adjustable"
              accessibilityLabel={t(`picker.corner.${cornerName}`)}
              accessibilityActions={ADJUST_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) =>
                onMoveCorner(corner, getAdjustDelta(corner, nativeEvent.actionName))
              }
              collapsable={false}
              testID={testId}
              style={[styles.touchArea, position]}
            >
              <View style={styles.handle} />
            </View>
          </GestureDetector>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, dark }) => ({
  overlay: { ...StyleSheet.absoluteFill, ...leftToRight, pointerEvents: 'box-none' },
  scrim: {
    position: 'absolute',
    backgroundColor: withOpacity(colors.camera, dark ? 0.45 : 0.22),
    pointerEvents: 'none',
  },
  outline: { position: 'absolute', borderColor: colors.primary, borderWidth: 2, pointerEvents: 'none' },
  touchArea: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    backgroundColor: colors.surface,
    borderColor: colors.primary,
    borderRadius: radii.pill,
    borderWidth: 3,
  },
}));
