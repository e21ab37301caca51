import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../i18n/coordinateNames';
import type { Candidate, Mention } from '../../lib/assistant';
import { isolateLeftToRight } from '../../lib/bidi';
import { computeDistanceM, type Position } from '../../lib/geodesy';
import { Button, ListRow, RowGroup, Text } from '../../ui';
import { useCoordinateNames } from '../coordinates';
import { useFormatters } from '../units/useFormatters';
import { WaypointListItem } from '../waypoints/WaypointListItem';

type CandidateListProps = { mention: Mention; userPosition?: Position; onChoose: (candidate: Candidate) => void };

const PAGE_ROW_COUNT = 8;

function sortByDistance(candidates: Candidate[], origin: Position): Candidate[] {
  return candidates
    .map((candidate) => ({ candidate, distanceM: computeDistanceM(origin, candidate.position) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ candidate }) => candidate);
}

/** Asks which waypoint a name means, or which reading of a coordinate, nearest first. */
export function CandidateList({ mention, userPosition, onChoose }: CandidateListProps): ReactElement {
  const { t } = useTranslation(['assistant', 'coordinateInput']);
  const names = useCoordinateNames();
  const { formatRangeAndBearing } = useFormatters();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const candidates = userPosition ? sortByDistance(mention.candidates, userPosition) : mention.candidates;

  function renderCandidate(candidate: Candidate, index: number): ReactElement | undefined {
    const { waypoint, reading, position } = candidate;
    if (waypoint) return <WaypointListItem key={index} waypoint={waypoint} onPress={() => onChoose(candidate)} />;
    if (!reading) return undefined;
    const subtitle = joinCaption(
      names.getFormatName(reading),
      reading.interpretation && t(`coordinateInput:interpretations.${reading.interpretation}`),
      userPosition && formatRangeAndBearing(userPosition, position).text,
    );
    return (
      <ListRow
        key={index}
        title={isolateLeftToRight(reading.text)}
        subtitle={subtitle}
        onPress={() => onChoose(candidate)}
      />
    );
  }

  return (
    <>
      <Text variant="section" role="heading">
        {t('choose', { text: mention.text })}
      </Text>
      <RowGroup>{candidates.slice(0, rowCount).map(renderCandidate)}</RowGroup>
      {candidates.length > rowCount && (
        <Button
          variant="text"
          label={t('coordinateInput:showMore')}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}
