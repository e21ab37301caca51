import type { ReactElement } from 'react';

import { ListRow, RowGroup, type IconName } from '../../ui';

type DocumentCardProps = { icon: IconName; name: string; caption?: string };

export function DocumentCard({ icon, name, caption }: DocumentCardProps): ReactElement {
  return (
    <RowGroup>
      <ListRow icon={icon} title={name} subtitle={caption} />
    </RowGroup>
  );
}
