import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversionResults } from '../features/convert/ConversionResults';
import { ConvertSuggestions } from '../features/convert/ConvertSuggestions';
import { RecentConversionsSheet } from '../features/convert/RecentConversionsSheet';
import { useRecordConversion } from '../features/convert/useRecordConversion';
import { CoordinateInput, useCoordinateInput } from '../features/coordinateInput';
import { PrecisionChip, useFormatOptions } from '../features/coordinates';
import type { PrecisionDigits } from '../lib/coordinates';
import { useRouteParams } from '../navigation/useRouteParams';
import { Screen } from '../ui';

export function ConvertScreen(): ReactElement {
  const { t } = useTranslation('convert');
  const navigation = useNavigation();
  const params = useRouteParams<'Convert'>();
  const userOptions = useFormatOptions();
  const input = useCoordinateInput({ selectsFirstCoordinate: true });
  const recordConversion = useRecordConversion(input);
  const [chosenPrecision, setChosenPrecision] = useState<PrecisionDigits>();
  const [isRecentVisible, setIsRecentVisible] = useState(false);
  const options = { ...userOptions, precisionDigits: chosenPrecision ?? userOptions.precisionDigits };

  const { setCoordinate } = input;
  useEffect(() => {
    if (params?.text !== undefined) setCoordinate(params);
  }, [params, setCoordinate]);

  return (
    <Screen
      title={t('title')}
      actions={[{ icon: 'history', label: t('recent'), onPress: () => setIsRecentVisible(true) }]}
    >
      <CoordinateInput
        isLabelHidden
        input={input}
        extraChips={<PrecisionChip value={options.precisionDigits} onChange={setChosenPrecision} />}
        onScan={() => navigation.navigate('Scan')}
        onBlur={recordConversion}
      />
      {input.text.trim() === '' && <ConvertSuggestions onSelect={setCoordinate} />}
      <ConversionResults input={input} options={options} />
      <RecentConversionsSheet
        isVisible={isRecentVisible}
        onClose={() => setIsRecentVisible(false)}
        onSelect={setCoordinate}
      />
    </Screen>
  );
}
