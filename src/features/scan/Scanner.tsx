import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CoordinateReading } from '../../lib/coordinates';
import type { Datum } from '../../lib/geodesy';
import { locateLines } from '../../lib/photoGeometry/locateText';
import { addTypedRow } from '../../lib/scanReview/editRows';
import { confirmReading } from '../../lib/scanReview/scannedCoordinate';
import type { ScanMode } from '../../navigation/routes/scanRoutes';
import { useServices } from '../../services/ServicesContext';
import { createStyles, radii } from '../../theme';
import { getCameraBarColor } from '../../theme/scanColors';
import { Button, type IconButtonProps, ScreenHeader, useSnackbar } from '../../ui';
import { CameraGate } from '../camera/CameraGate';
import { useCameraAccess } from '../camera/useCameraAccess';
import { useTorch } from '../camera/useTorch';
import { useConfirmDiscard } from '../waypoints/useConfirmDiscard';
import { CoordinateSheet } from './CoordinateSheet';
import { CAPTURES_PER_SCAN } from './createScanSession';
import { PhotoOverview } from './PhotoOverview';
import { ScanResults } from './ScanResults';
import { ScanStage } from './ScanStage';
import { ScanStatusPanel } from './ScanStatusPanel';
import { useScanExits } from './useScanExits';
import { useScanReview } from './useScanReview';
import { useScanSession } from './useScanSession';
import { useViewSize } from './useViewSize';
import { Viewfinder } from './Viewfinder';

export function Scanner({ mode, datumId }: { mode: ScanMode; datumId?: string }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['scan', 'common']);
  const insets = useSafeAreaInsets();

  const { images } = useServices();
  const showSnackbar = useSnackbar();
  const confirmDiscard = useConfirmDiscard();
  const access = useCameraAccess();
  const session = useScanSession();
  const review = useScanReview(session, datumId);
  const [headerSize, handleHeaderLayout] = useViewSize();
  const [isTyping, setIsTyping] = useState(false);

  const hasRows = review.rows.length > 0;
  const hasUnusedEdits = review.rows.some((row) => row.isEdited && !row.isSaved);
  const exits = useScanExits(mode, hasUnusedEdits);
  const isAiming = session.status === 'idle';
  const isCameraOn = access.status === 'granted' && (isAiming || session.isTakingPhotos);
  const isOverPicture = isCameraOn || !isAiming;
  const torch = useTorch(isCameraOn);
  const headerHeight = headerSize?.height ?? 0;
  const lineBoxes = locateLines(session.captures[0]?.lines ?? []);

  async function restartScan(): Promise<void> {
    if (!hasUnusedEdits || (await confirmDiscard())) session.reset();
  }

  async function scanLibraryPhoto(): Promise<void> {
    if (hasUnusedEdits && !(await confirmDiscard())) return;
    try {
      const uri = await images.pickFromLibrary();
      if (uri) void session.start(async () => uri, 1);
    } catch {
      showSnackbar({ message: t('failure.unreadablePhoto.title'), tone: 'error' });
    }
  }

  /** Beside scanned rows a typed coordinate joins the list. On its own it needs no second confirmation. */
  function submitTypedReading(reading: CoordinateReading, datum: Datum): void {
    if (!hasRows) return exits.confirm([confirmReading(reading, datum)]);
    if (datum.id !== review.datum.id) review.setDatum(datum);
    review.updateRows((rows) => addTypedRow(rows, reading));
  }

  const startTyping = (): void => setIsTyping(true);
  const headerActions: IconButtonProps[] = [
    ...(isCameraOn && isAiming ? [torch.action] : []),
    { icon: 'image-outline', label: t('choosePhoto'), onPress: scanLibraryPhoto },
    { icon: 'keyboard-outline', label: t('typeCoordinate'), onPress: startTyping },
  ];

  return (
    <View style={[styles.screen, isOverPicture && styles.pictureScreen]}>
      <View
        onLayout={handleHeaderLayout}
        style={[styles.header, { paddingTop: insets.top }, isOverPicture && styles.floatingHeader]}
      >
        <ScreenHeader
          title={t('title')}

          actions={isOverPicture ? headerActions : []}
        />
      </View>
      {isCameraOn && (
        <Viewfinder
          access={access}
          headerHeight={headerHeight}
          isTorchOn={torch.isOn}
          hasControls={isAiming}
          onCapture={(takePhoto) => void session.start(takePhoto, CAPTURES_PER_SCAN)}
        />
      )}
      {!isOverPicture && (
        <CameraGate
          access={access}
          reason={t('cameraReason')}
          fallback={
            <>
              <Button variant="text" icon="image-outline" label={t('choosePhoto')} onPress={scanLibraryPhoto} />
              <Button variant="text" icon="keyboard-outline" label={t('typeCoordinate')} onPress={startTyping} />
            </>
          }
        />
      )}
      {hasRows && (
        <ScanResults
          mode={mode}
          progress={session}
          review={review}
          exits={exits}
          headerHeight={headerHeight}
          onRestart={restartScan}
        />
      )}
      {!hasRows && !isAiming && (
        <>
          <ScanStage headerHeight={headerHeight} image={session.firstImage} focusBoxes={lineBoxes} />
          <ScanStatusPanel progress={session} onRestart={session.reset} onType={startTyping} />
        </>
      )}
      {isTyping && (
        <CoordinateSheet
          title={t('typeCoordinate')}
          submitLabel={hasRows ? t('common:add') : t('useCoordinate')}
          datum={review.datum}
          hasDatumChip={!hasRows}
          photo={
            session.firstImage && (
              <View style={styles.sheetPhoto}>
                <PhotoOverview image={session.firstImage} focusBoxes={lineBoxes} />
              </View>
            )
          }
          onSubmit={submitTypedReading}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  pictureScreen: { backgroundColor: theme.colors.camera },
  header: { zIndex: 1 },
  floatingHeader: { position: 'absolute', top: 0, start: 0, end: 0, backgroundColor: getCameraBarColor(theme) },
  sheetPhoto: { height: 200, overflow: 'hidden', borderRadius: radii.control },
}));
