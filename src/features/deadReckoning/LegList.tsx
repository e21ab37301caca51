import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../i18n/coordinateNames';
import type { Leg, Reckoning } from '../../lib/deadReckoning/reckoning';
import { ListRow, RowGroup, Text } from '../../ui';
import { PlaceGrid } from '../places/PlaceGrid';
import { useLegText } from './useLegText';

type LegListProps = { reckoning: Reckoning; onPressStart: () => void; onPressLeg: (index: number) => void };

function LegRow({ leg, index, onPress }: { leg: Leg; index: number; onPress: () => void }): ReactElement {
  const { t } = useTranslation('deadReckoning');
  const { bearing, paces, distance } = useLegText(leg);
  return (
    <ListRow
      hasChevron
      icon="shoe-print"
      title={joinCaption(t('leg', { number: index + 1 }), bearing)}
      subtitle={paces}
      value={<Text variant="rowTitle">{distance}</Text>}
      onPress={onPress}
    />
  );
}

export function LegList({ reckoning: { start, legs }, onPressStart, onPressLeg }: LegListProps): ReactElement {
  const { t } = useTranslation('deadReckoning');
  return (
    <RowGroup>
      <ListRow
        hasChevron
        icon="flag-outline"
        title={joinCaption(t('start'), start.name)}
        subtitle={<PlaceGrid place={start} />}
        onPress={onPressStart}
      />
      {legs.map((leg, index) => (
        <LegRow key={index} leg={leg} index={index} onPress={() => onPressLeg(index)} />
      ))}
    </RowGroup>
  );
}
