import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getLegRules, type LegField, type LegForm, parseLegForm } from '../../lib/deadReckoning/legForm';
import { Button, Sheet, SegmentedControl } from '../../ui';
import { NumberField } from '../coordinateInput';
import { useReckoningActions } from './useReckoningActions';
import { useRuleMessage } from './useRuleMessage';

export type LegEdit = { index: number; isNew: boolean; initialForm: LegForm };

const NORTH_REFERENCES = ['true', 'magnetic', 'grid'] as const;
const ANGLE_UNITS = ['deg', 'mil'] as const;

export function LegSheet({ edit, onClose }: { edit: LegEdit; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['deadReckoning', 'units', 'common']);
  const { saveLeg, deleteLeg } = useReckoningActions();
  const getRuleMessage = useRuleMessage();
  const [form, setForm] = useState(edit.initialForm);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { draft, invalidFields } = parseLegForm(form);

  const changeForm = (changes: Partial<LegForm>): void => setForm((current) => ({ ...current, ...changes }));
  const getFieldProps = (field: LegField): { value: string; onChangeText: (text: string) => void; error?: string } => ({
    value: form[field],
    onChangeText: (text) => changeForm({ [field]: text }),
    error: isSubmitted && invalidFields.includes(field) ? getRuleMessage(getLegRules(form.unit)[field]) : undefined,
  });

  async function submitForm(): Promise<void> {
    setIsSubmitted(true);
    if (draft && (await saveLeg(edit.index, draft))) onClose();
  }

  function requestDeletion(): void {
    onClose();
    void deleteLeg(edit.index);
  }

  return (
    <Sheet
      isVisible
      title={t('leg', { number: edit.index + 1 })}
      headerAction={edit.isNew ? undefined : { label: t('common:delete'), onPress: requestDeletion }}
      onClose={onClose}
      footer={<Button label={t('common:save')} onPress={submitForm} />}
    >
      <NumberField
        label={t('bearing')}
        unit={`${form.unit === 'mil' ? t('units:unit.mil') : '°'} ${t(`units:north.${form.north}`)}`}
        allowsDecimal={form.unit === 'deg'}
        {...getFieldProps('bearing')}
      />
      <SegmentedControl
        label={t('north')}
        options={NORTH_REFERENCES.map((value) => ({ value, label: t(`units:north.${value}`) }))}
        value={form.north}
        onChange={(north) => changeForm({ north })}
      />
      <SegmentedControl
        label={t('angleUnit')}
        options={ANGLE_UNITS.map((value) => ({ value, label: t(`units:angleUnit.${value}`) }))}
        value={form.unit}
        onChange={(unit) => changeForm({ unit })}
      />
      <NumberField label={t('paces')} placeholder="0" {...getFieldProps('paces')} />
      <NumberField label={t('paceCount')} {...getFieldProps('paceCountPer100m')} />
    </Sheet>
  );
}
