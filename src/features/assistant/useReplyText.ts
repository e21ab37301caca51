import { useTranslation } from 'react-i18next';

import {
  getMetresPerUnit,
  type AppliedOffset,
  type Candidate,
  type DistanceUnit,
  type Proposal,
} from '../../lib/assistant';
import { toDisplayBearing, toTrueBearingDeg, type DisplayBearing } from '../../lib/bearing';
import type { FormatOptions } from '../../lib/coordinates';
import { computeLine } from '../../lib/geodesy';
import { limitPrecision } from '../../lib/waypoints';
import { useSetting } from '../../store/StoresContext';
import { useParseErrorMessage } from '../coordinateInput';
import { useFormatOptions } from '../coordinates';
import { useFormatters } from '../units/useFormatters';
import type { Reply } from './exchange';

export type Measurement = { distanceM: number; range: { value: string; unit: string }; bearing: DisplayBearing };

export type ReplyText = {
  getPlaceName: (candidate: Candidate) => string;
  getTargetOptions: (proposal: Proposal) => FormatOptions;
  describeOffset: (offset: AppliedOffset) => string;
  /** Null for the user's own position, and without a fix. */
  measureProposal: (proposal: Proposal) => Measurement | null;
  /** The message of a problem, the question of a proposal, or the report of what was done. */
  getMessage: (reply: Reply) => string | null;
};

const LONG_UNITS: DistanceUnit[] = ['km', 'mi', 'nmi'];
const MAX_FRACTION_DIGITS = 3;

function countFractionDigits(value: number): number {
  return Math.min(String(value).split('.')[1]?.length ?? 0, MAX_FRACTION_DIGITS);
}

export function useReplyText(): ReplyText {
  const { t } = useTranslation(['assistant', 'units']);
  const formatters = useFormatters();
  const formatOptions = useFormatOptions();
  const paceCountPer100m = useSetting('paceCountPer100m');
  const getParseErrorMessage = useParseErrorMessage();

  function getUnitName(unit: DistanceUnit, count: number): string {
    if (unit === 'pace') return t('unit.pace', { count });
    return unit === 'yd' ? t('unit.yd') : t(`units:unit.${unit}`);
  }

  function getPlaceName({ waypoint, reading }: Candidate): string {
    return waypoint?.name ?? reading?.text ?? t('you');
  }

  function getTargetOptions({ command, target }: Proposal): FormatOptions {
    const requestedDigits = command.intent === 'locate' ? command.precisionDigits : undefined;
    return limitPrecision(
      { ...formatOptions, precisionDigits: requestedDigits ?? formatOptions.precisionDigits },
      target,
    );
  }

  /** Repeats the figures as they were given, so that the user can check them. */
  function describeOffset({ distance, bearing, frame, origin }: AppliedOffset): string {
    const digits = Number.isInteger(bearing.value)
      ? toDisplayBearing(toTrueBearingDeg(bearing.value, frame), frame).digits
      : formatters.formatNumber(bearing.value, countFractionDigits(bearing.value));
    const offset = t('units:rangeAndBearing', {
      distance: t('units:quantity', {
        value: formatters.formatNumber(distance.value, countFractionDigits(distance.value)),
        unit: getUnitName(distance.unit, distance.value),
      }),
      bearing: formatters.formatDisplayBearing({ ...frame, value: bearing.value, digits }).text,
    });
    const isFromUser = !origin.waypoint && !origin.reading;
    return isFromUser ? t('fromYou', { offset }) : t('fromPlace', { offset, name: getPlaceName(origin) });
  }

  function formatRange(distanceM: number, unit: DistanceUnit | undefined): Measurement['range'] {
    if (!unit) return formatters.formatDistance(distanceM);
    const fractionDigits = LONG_UNITS.includes(unit) ? 2 : 0;
    const value = distanceM / getMetresPerUnit(unit, paceCountPer100m);
    return { value: formatters.formatNumber(value, fractionDigits), unit: getUnitName(unit, Math.round(value)) };
  }

  function measureProposal({ command, origin, target }: Proposal): Measurement | null {
    if (!origin || origin === target) return null;
    const units = command.intent === 'measure' ? command.units : {};
    const { distanceM, bearingDeg } = computeLine(origin.position, target.position);
    const frame = formatters.getBearingFrame(origin.position, units.north);
    const bearing = toDisplayBearing(bearingDeg, { ...frame, unit: units.angleUnit ?? frame.unit });
    return { distanceM, range: formatRange(distanceM, units.distanceUnit), bearing };
  }

  function getMessage(reply: Reply): string | null {
    switch (reply.kind) {
      case 'problem': {
        const { problem } = reply;
        if (problem.code === 'invalidCoordinate') return getParseErrorMessage(problem.error);
        return t(`problem.${problem.code}`, { text: 'text' in problem ? problem.text : '' });
      }
      case 'choice':
        return t('choose', { text: reply.mention.text });
      case 'create':
      case 'navigate':
        return t(`question.${reply.kind}`);
      case 'track':
        return t(`question.${reply.action}`, { name: reply.trackName });
      case 'done':
        return reply.message;
      default:
        return null;
    }
  }

  return { getPlaceName, getTargetOptions, describeOffset, measureProposal, getMessage };
}
