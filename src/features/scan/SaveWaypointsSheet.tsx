import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createWaypointDrafts, proposeWaypointNames } from '../../lib/scanReview/waypointDrafts';
import type { ValidScanRow } from '../../lib/scanReview/scanRow';
import { findNameError, type Waypoint } from '../../lib/waypoints';
import { useServices } from '../../services/ServicesContext';
import { useStores } from '../../store/StoresContext';
import { spacing } from '../../theme';
import { Button, Sheet, useSnackbar } from '../../ui';
import { FolderField } from '../waypoints/FolderField';
import { NameField } from '../waypoints/NameField';
import { useConfirmDiscard } from '../waypoints/useConfirmDiscard';
import { useNameError } from '../waypoints/useNameError';
import { useReportedWrite } from '../waypoints/useReportedWrite';
import { MarkedText } from './MarkedText';

type SaveWaypointsSheetProps = {
  rows: ValidScanRow[];
  onSaved: (rows: ValidScanRow[]) => void;
  onShowOnMap: (waypoint: Waypoint) => void;
  onClose: () => void;
};

/** Names the rows and saves them as waypoints, all or none. Open while mounted. */
export function SaveWaypointsSheet({ rows, onSaved, onShowOnMap, onClose }: SaveWaypointsSheetProps): ReactElement {
  const { t } = useTranslation(['scan', 'waypoints', 'common']);
  const { haptics } = useServices();
  const { waypoints } = useStores();
  const showSnackbar = useSnackbar();
  const reportWrite = useReportedWrite();
  const confirmDiscard = useConfirmDiscard();
  const [proposedNames] = useState(() =>
    proposeWaypointNames(rows, waypoints.getState().waypoints, t('waypoints:defaultNamePrefix')),
  );
  const [names, setNames] = useState(proposedNames);
  const [folderId, setFolderId] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isWritingRef = useRef(false);

  async function saveWaypoints(): Promise<void> {
    setIsSubmitted(true);
    if (isWritingRef.current || names.some((name) => findNameError(name) !== null)) return;
    isWritingRef.current = true;
    const write = waypoints.getState().createWaypoints(createWaypointDrafts(rows, names, folderId));
    if (!(await reportWrite(write))) {
      isWritingRef.current = false;
      return;
    }
    const [firstWaypoint] = await write;
    haptics.playTick();
    showSnackbar({
      message:
        rows.length === 1
          ? t('waypoints:savedNamed', { name: firstWaypoint.name })
          : t('savedSeveral', { count: rows.length }),
      action: { label: t('waypoints:showOnMap'), onPress: () => onShowOnMap(firstWaypoint) },
    });
    onSaved(rows);
  }

  async function requestClose(): Promise<void> {
    if (names === proposedNames || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isVisible
      title={rows.length === 1 ? t('saveWaypoint') : t('saveSeveral', { count: rows.length })}
      onClose={requestClose}
      footer={<Button label={t('common:save')} onPress={saveWaypoints} />}
    >
      {rows.map((row, index) => (
        <NamedRow
          key={row.id}
          row={row}
          label={rows.length === 1 ? t('common:name') : t('nameOf', { number: index + 1 })}
          name={names[index]}
          isSubmitted={isSubmitted}
          onChange={(name) => setNames(names.map((other, otherIndex) => (otherIndex === index ? name : other)))}
        />
      ))}
      <FolderField folderId={folderId} onChange={setFolderId} />
    </Sheet>
  );
}

type NamedRowProps = {
  row: ValidScanRow;
  label: string;
  name: string;
  isSubmitted: boolean;
  onChange: (name: string) => void;
};

function NamedRow({ row, label, name, isSubmitted, onChange }: NamedRowProps): ReactElement {
  const error = useNameError(name, isSubmitted);
  return (
    <View style={styles.namedRow}>
      <MarkedText text={row.text} marks={row.marks} variant="coordinate" />
      <NameField hiddenLabel={label} name={name} error={error} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ namedRow: { gap: spacing.xs } });
