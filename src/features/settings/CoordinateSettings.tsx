import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFormatDatum, hasFixedDatum } from '../../lib/coordinates';
import { useAppStore } from '../../store/StoresContext';
import { FieldMessage, ListRow, OptionRow, RowGroup } from '../../ui';
import {
  FormatNotice,
  useCoordinateNames,
  useDatumList,
  useFormatList,
  useFormatOptions,
  usePrecisionList,
} from '../coordinates';
import { useReferencePosition } from '../location/useLocation';
import { useUpdateSettings } from './useUpdateSettings';

export function CoordinateSettings(): ReactElement {
  const { t } = useTranslation(['settings', 'coordinates', 'common']);
  const navigation = useNavigation();
  const names = useCoordinateNames();
  const options = useFormatOptions();
  const position = useReferencePosition();
  const updateSettings = useUpdateSettings();
  const { customDatums, localGrids } = useAppStore('referenceSystems', (state) => state);
  const formatDatum = getFormatDatum(options);
  const isDatumIgnored = hasFixedDatum(options.format) && formatDatum !== options.datum;

  function listNames(items: readonly { name: string }[]): string {
    return items.map(({ name }) => name).join(', ') || t('common:none');
  }

  return (
    <>
      <RowGroup>
        <OptionRow
          {...useFormatList(options, position)}
          icon="grid"
          onChange={({ format, localGrid }) => updateSettings({ format, localGridId: localGrid?.id ?? null })}
        />
        <OptionRow
          {...usePrecisionList()}
          icon="target"
          value={options.precisionDigits}
          onChange={(precisionDigits) => updateSettings({ precisionDigits })}
        />
        <OptionRow
          {...useDatumList(position)}
          icon="earth"
          value={options.datum}
          onChange={(datum) => updateSettings({ datumId: datum.id })}
        />
        <ListRow
          hasChevron
          icon="earth-plus"
          title={t('coordinates:customDatums')}
          subtitle={listNames(customDatums)}
          onPress={() => navigation.navigate('CustomDatums')}
        />
        <ListRow
          hasChevron
          icon="view-grid-plus-outline"
          title={t('coordinates:localGrids')}
          subtitle={listNames(localGrids)}
          onPress={() => navigation.navigate('LocalGrids')}
        />
      </RowGroup>
      {isDatumIgnored && (
        <FieldMessage hint={t('fixedDatumHint', { format: names.getFormatName(options), datum: formatDatum.name })} />
      )}
      {position && <FormatNotice position={position} options={options} />}
    </>
  );
}
