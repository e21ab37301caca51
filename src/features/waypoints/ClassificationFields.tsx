import type { ReactElement } from 'react';

import { Columns } from '../../ui';
import { SymbolField } from '../symbols/SymbolField';
import { FolderField } from './FolderField';
import { LayerField } from './LayerField';
import type { WaypointForm } from './useWaypointForm';

/** The symbol, folder and layer of a waypoint form. */
export function ClassificationFields({ form: { values, changeValues } }: { form: WaypointForm }): ReactElement {
  return (
    <>
      <SymbolField code={values.symbolCode} onChange={(symbolCode) => changeValues({ symbolCode })} />
      <Columns>
        <FolderField folderId={values.folderId} onChange={(folderId) => changeValues({ folderId })} />
        <LayerField layerId={values.layerId} onChange={(layerId) => changeValues({ layerId })} />
      </Columns>
    </>
  );
}
