import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LOCAL_GRID_FIELDS, type LocalGridForm, type LocalGridNumberField } from '../../lib/referenceSystems';
import { Text } from '../../ui';
import { NumberField } from '../coordinateInput/NumberField';
import { useDatumList } from '../coordinates';
import { useReferencePosition } from '../location/useLocation';
import { ChoiceField } from './ChoiceField';
import type { EditorForm } from './useEditorForm';

export function LocalGridFields({ editor }: { editor: EditorForm<LocalGridForm> }): ReactElement {
  const { t } = useTranslation(['settings', 'units']);
  const { form, updateForm, getError } = editor;
  const datumList = useDatumList(useReferencePosition({ isWatching: false }));
  const captions: Record<LocalGridNumberField, { unit?: string; hint?: string }> = {
    centralMeridianDeg: { unit: '°', hint: t('grids.meridianHint') },
    originLatitudeDeg: { unit: '°' },
    scale: {},
    falseEastingM: { unit: t('units:unit.m'), hint: t('grids.falseEastingHint') },
    falseNorthingM: { unit: t('units:unit.m') },
  };

  return (
    <>
      <ChoiceField
        {...datumList}
        value={datumList.options.find(({ value }) => value.id === form.datumId)?.value}
        error={getError('datumId')}
        onChange={(datum) => updateForm({ datumId: datum.id })}
      />
      <Text variant="section" role="heading">
        {t('grids.projection')}
      </Text>
      {LOCAL_GRID_FIELDS.map((name) => (
        <NumberField
          key={name}
          allowsDecimal
          allowsNegative
          label={t(`grids.fields.${name}`)}
          {...captions[name]}
          value={form[name]}
          error={getError(name)}
          onChangeText={(text) => updateForm({ [name]: text })}
        />
      ))}
    </>
  );
}
