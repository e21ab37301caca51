import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinCaption } from '../../i18n/coordinateNames';
import type { Proposal } from '../../lib/assistant';
import { formatPosition, resolveFormatOptions } from '../../lib/coordinates';
import { Card, Readout, ReadoutRow, Text } from '../../ui';
import { IsInSheetContext } from '../../ui/sheetContext';
import { FormatNotice, GridText, useCoordinateNames } from '../coordinates';
import { useOldReferenceWarning } from '../location/useOldReferenceWarning';
import { useFormatters } from '../units/useFormatters';
import type { FixSnapshot } from './exchange';
import { FixWarning } from './FixWarning';
import { ProposalMap } from './ProposalMap';
import { useReplyText } from './useReplyText';

export type ProposalViewProps = {
  proposal: Proposal;
  snapshot: FixSnapshot | null;
  referenceAgeMs?: number | null;
  onRefresh: () => void;
};

const SHEET_MAP_HEIGHT = 200;
const SCREEN_MAP_HEIGHT = 300;

/** What a command refers to: its grid, how that was reached, range and bearing, and a map. */
export function ProposalView({ proposal, snapshot, referenceAgeMs, onRefresh }: ProposalViewProps): ReactElement {
  const { t } = useTranslation('assistant');
  const isInSheet = useContext(IsInSheetContext);
  const names = useCoordinateNames();
  const { formatDisplayBearing, formatAccuracy } = useFormatters();
  const replyText = useReplyText();
  const { command, target, offset, origin, dependsOnFix } = proposal;
  const options = replyText.getTargetOptions(proposal);
  const resolvedOptions = resolveFormatOptions(target.position, options);
  const title = offset ? replyText.describeOffset(offset) : replyText.getPlaceName(target);
  const isTitleRedundant = title === formatPosition(target.position, resolvedOptions);
  const measurement = offset ? null : replyText.measureProposal(proposal);
  const bearing = measurement && formatDisplayBearing(measurement.bearing);
  const isTargetUser = !command.target.mention && !offset;
  const completedPrefix = (offset?.origin ?? target).reading?.completedPrefix;
  const oldReferenceWarning = useOldReferenceWarning(completedPrefix, referenceAgeMs ?? null);
  const accuracyM = isTargetUser ? snapshot?.fix.accuracyM : undefined;
  const originCaption =
    command.intent === 'measure' && command.origin.mention && origin
      ? t('line', { origin: replyText.getPlaceName(origin) })
      : undefined;

  return (
    <>
      {dependsOnFix && snapshot && <FixWarning snapshot={snapshot} onRefresh={onRefresh} />}
      <Card>
        {!isTitleRedundant && <Text variant="rowTitle">{title}</Text>}
        <GridText position={target.position} options={options} size="medium" />
        <Text variant="caption" color="textSecondary">
          {joinCaption(
            names.describeDatum(resolvedOptions),
            typeof accuracyM === 'number' && formatAccuracy(accuracyM).text,
          )}
        </Text>
        {completedPrefix !== undefined && (
          <Text variant="captionStrong" color="warning">
            {oldReferenceWarning ?? t('completedGrid', { prefix: completedPrefix })}
          </Text>
        )}
      </Card>
      <FormatNotice position={target.position} options={options} />
      {measurement && bearing && (
        <ReadoutRow>
          <Readout
            label={t('range')}
            value={measurement.range.value}
            unit={measurement.range.unit}
            caption={originCaption}
          />
          <Readout label={t('bearing')} value={bearing.value} unit={bearing.unit} caption={originCaption} />
        </ReadoutRow>
      )}
      <ProposalMap
        target={target}
        origin={offset?.origin ?? (measurement ? origin : null)}
        isTargetUser={isTargetUser}
        height={isInSheet ? SHEET_MAP_HEIGHT : SCREEN_MAP_HEIGHT}
      />
    </>
  );
}
