import type { ReactElement } from 'react';

import { FormatNotice } from '../coordinates';
import { LocationNotice } from '../location/LocationNotice';
import { LocationStateView } from '../location/LocationStateView';
import { useFix } from '../location/useLocation';
import { AltitudeReadouts } from './AltitudeReadouts';
import { GridCard } from './GridCard';
import { useOwnFormatOptions } from './useOwnFormatOptions';

/** The part of the Position screen that changes with each fix. */
export function OwnPosition(): ReactElement {
  const fix = useFix();
  const options = useOwnFormatOptions();
  if (fix === null) return <LocationStateView />;
  return (
    <>
      <GridCard fix={fix} />
      <LocationNotice />
      <FormatNotice position={fix.position} options={options} />
      <AltitudeReadouts fix={fix} />
    </>
  );
}
