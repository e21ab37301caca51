import { useState } from 'react';

import { getSeaLevelAltitudeM } from '../../lib/altitude/altitudes';
import { getStoredPrecision } from '../../lib/conversion';
import { formatPosition, resolveFormatOptions } from '../../lib/coordinates';
import type { Waypoint } from '../../lib/waypoints';
import { useStores } from '../../store/StoresContext';
import { useCoordinateInput, type CoordinateInputState } from '../coordinateInput';
import { useFormatOptions } from '../coordinates';
import { useScanner } from '../scan/useScanner';

/** The fields of a waypoint that change together with its position. */
export type PositionValues = Pick<Waypoint, 'position' | 'precisionDigits' | 'altitudeM' | 'source'>;

export type PositionField = {
  input: CoordinateInputState;
  /** Undefined while the text is empty, invalid or ambiguous. */
  values: PositionValues | undefined;
  fillFromFix: () => void;
  fillFromScanner: () => Promise<void>;
};

/** Text that the app wrote into the field, with the exact values that it stands for. */
type ExactEntry = { text: string; datumId: string | undefined; values: PositionValues };

/**
 * The coordinate field of the editor. Its text is truncated, so parsing it would move the waypoint to the centre of
 * its square: the text is parsed only when it differs from what the app wrote.
 */
export function usePositionField(waypoint: Waypoint | undefined): PositionField {
  const { location } = useStores();
  const formatOptions = useFormatOptions();
  const { scanCoordinate } = useScanner();

  function createEntry({ position, precisionDigits, altitudeM, source }: PositionValues): ExactEntry {
    const options = resolveFormatOptions(position, { ...formatOptions, precisionDigits });
    const values = { position, precisionDigits, altitudeM, source };
    return { text: formatPosition(position, options), datumId: options.datum?.id, values };
  }

  const [storedEntry] = useState(() => waypoint && createEntry(waypoint));
  const [latestEntry, setLatestEntry] = useState(storedEntry);
  const input = useCoordinateInput({ initialText: storedEntry?.text, initialDatumId: storedEntry?.datumId });

  function fillField(entry: ExactEntry): void {
    setLatestEntry(entry);
    input.setCoordinate({ text: entry.text, datumId: entry.datumId });
  }

  function fillFromFix(): void {
    const { fix } = location.getState();
    if (!fix) return;
    const altitudeM = getSeaLevelAltitudeM(fix);
    fillField(createEntry({ position: fix.position, precisionDigits: 5, altitudeM, source: 'manual' }));
  }

  async function fillFromScanner(): Promise<void> {
    const scanned = await scanCoordinate({ datumId: input.datum.id });
    if (!scanned) return;
    const { text, datumId, position, format, precisionDigits = 5 } = scanned;
    const storedPrecision = getStoredPrecision({ format, precisionDigits });
    fillField({
      text,
      datumId,
      values: { position, precisionDigits: storedPrecision, altitudeM: null, source: 'scan' },
    });
  }

  function getValues(): PositionValues | undefined {
    const { reading, datum, isEdited } = input;
    if (!isEdited) return storedEntry?.values;
    if (!reading) return undefined;
    const exactEntry = [latestEntry, storedEntry].find(
      (entry) => entry?.text === reading.text && (entry.datumId ?? datum.id) === datum.id,
    );
    const precisionDigits = getStoredPrecision(reading);
    return exactEntry?.values ?? { position: reading.position, precisionDigits, altitudeM: null, source: 'manual' };
  }

  return { input, values: getValues(), fillFromFix, fillFromScanner };
}
