import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ELLIPSOIDS } from '../../lib/geodesy';
import { ROTATION_FIELDS, TRANSLATION_FIELDS, type DatumForm, type DatumNumberField } from '../../lib/referenceSystems';
import { FieldMessage, SegmentedControl, Text } from '../../ui';
import { NumberField } from '../coordinateInput/NumberField';
import { ChoiceField } from './ChoiceField';
import type { EditorForm } from './useEditorForm';

const ELLIPSOID_OPTIONS = Object.values(ELLIPSOIDS).map((ellipsoid) => ({
  value: ellipsoid,
  label: ellipsoid.name,
  description: `a ${ellipsoid.semiMajorAxisM} · 1/f ${Number(ellipsoid.inverseFlattening.toFixed(9))}`,
}));

export function DatumFields({ editor }: { editor: EditorForm<DatumForm> }): ReactElement {
  const { t } = useTranslation(['settings', 'units']);
  const { form, updateForm, getError } = editor;
  const metres = t('units:unit.m');

  function renderNumberField(name: DatumNumberField, unit?: string): ReactElement {
    return (
      <NumberField
        key={name}
        allowsDecimal
        allowsNegative
        label={t(`datums.fields.${name}`)}
        unit={unit}
        value={form[name]}
        error={getError(name)}
        onChangeText={(text) => updateForm({ [name]: text })}
      />
    );
  }

  return (
    <>
      <ChoiceField<DatumForm['ellipsoid']>
        title={t('datums.ellipsoid')}
        options={[...ELLIPSOID_OPTIONS, { value: 'custom', label: t('datums.otherEllipsoid') }]}
        value={form.ellipsoid}
        error={getError('ellipsoid')}
        onChange={(ellipsoid) => updateForm({ ellipsoid })}
      />
      {form.ellipsoid === 'custom' && renderNumberField('semiMajorAxisM', metres)}
      {form.ellipsoid === 'custom' && renderNumberField('inverseFlattening')}

      <Text variant="section" role="heading">
        {t('datums.transformation')}
      </Text>
      <FieldMessage hint={t('datums.directionHint')} />
      <SegmentedControl<DatumForm['parameterCount']>
        label={t('datums.transformation')}
        options={[
          { value: 3, label: t('datums.threeParameters') },
          { value: 7, label: t('datums.sevenParameters') },
        ]}
        value={form.parameterCount}
        onChange={(parameterCount) => updateForm({ parameterCount })}
      />
      {TRANSLATION_FIELDS.map((name) => renderNumberField(name, metres))}
      {form.parameterCount === 7 && (
        <>
          <ChoiceField<DatumForm['convention']>
            title={t('datums.convention')}
            options={[
              { value: 'position_vector', label: t('datums.position_vector'), description: 'EPSG 9606' },
              { value: 'coordinate_frame', label: t('datums.coordinate_frame'), description: 'EPSG 9607' },
            ]}
            value={form.convention}
            error={getError('convention')}
            hint={t('datums.conventionHint')}
            onChange={(convention) => updateForm({ convention })}
          />
          {ROTATION_FIELDS.map((name) => renderNumberField(name, t('datums.arcseconds')))}
          {renderNumberField('scalePpm', 'ppm')}
        </>
      )}
      {renderNumberField('accuracyM', metres)}
    </>
  );
}
