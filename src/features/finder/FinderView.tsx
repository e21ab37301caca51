import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createLens } from '../../lib/finder/projection';
import type { Fix } from '../../lib/location/fix';
import { useServices } from '../../services/ServicesContext';
import { DarkThemeScope, spacing } from '../../theme';
import { TextScaleLimit } from '../../ui';
import { CameraPreview } from '../camera/CameraPreview';
import type { CameraAccess } from '../camera/useCameraAccess';
import { CompassNotices } from '../compass/CompassNotices';
import { LocationNotice } from '../location/LocationNotice';
import { useFix } from '../location/useLocation';
import { useViewSize } from '../scan/useViewSize';
import { FinderOverlay } from './FinderOverlay';
import { FinderPanel } from './FinderPanel';
import { type FinderPoints, useSightings } from './useSightings';

type FinderViewProps = { access: CameraAccess; points: FinderPoints };

export function FinderView(props: FinderViewProps): ReactElement | null {
  const fix = useFix();
  return fix && <FinderViewAtFix {...props} fix={fix} />;
}

function FinderViewAtFix({ access, points, fix }: FinderViewProps & { fix: Fix }): ReactElement {
  const { camera } = useServices();
  const [rangeLimitM, setRangeLimitM] = useState(Infinity);
  const [measuredSize, onLayout] = useViewSize();
  const windowSize = useWindowDimensions();
  const { width, height } = measuredSize ?? windowSize;
  const sightings = useSightings(points, fix, rangeLimitM);
  const scene = useMemo(
    () => ({ ...sightings, lens: createLens({ width, height }, camera.fieldOfView) }),
    [sightings, width, height, camera],
  );

  return (
    <>
      <View style={styles.picture} onLayout={onLayout}>
        <CameraPreview access={access} />
        <DarkThemeScope>
          <FinderOverlay scene={scene} origin={fix.position} />
        </DarkThemeScope>
        <View style={styles.notices}>
          <TextScaleLimit max={1.3}>
            <LocationNotice />
            <CompassNotices />
          </TextScaleLimit>
        </View>
      </View>
      <FinderPanel scene={scene} origin={fix.position} rangeLimitM={rangeLimitM} onChangeRangeLimit={setRangeLimitM} />
    </>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, overflow: 'hidden' },
  notices: { gap: spacing.sm, padding: spacing.md, pointerEvents: 'box-none' },
});
