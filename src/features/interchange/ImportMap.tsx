import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildPreviewGeometry, type FileContent } from '../../lib/interchange';
import { createStyles, radii } from '../../theme';
import { Button } from '../../ui';
import { LineOverlay } from '../map/LineOverlay';
import { MarkerOverlay } from '../map/MarkerOverlay';
import { TopoMap } from '../map/TopoMap';
import { useOpenRegionPicker } from '../regions/useOpenRegionPicker';

export function ImportMap({ content }: { content: FileContent }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('regions');
  const openRegionPicker = useOpenRegionPicker();
  const { markers, lines, positions } = useMemo(() => buildPreviewGeometry(content), [content]);
  if (positions.length === 0) return null;
  return (
    <>
      <TopoMap fitPositions={positions} isInteractive={false} style={styles.map}>
        <LineOverlay id="import-lines" lines={lines} />
        <MarkerOverlay id="import-markers" markers={markers} />
      </TopoMap>
      <Button variant="tonal" icon="download" label={t('picker.submit')} onPress={() => openRegionPicker(positions)} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  map: { height: 220, borderRadius: radii.card, borderWidth: 1, borderColor: colors.outline },
}));
