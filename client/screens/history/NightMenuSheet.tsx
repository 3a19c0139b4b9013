import type { ReactNode } from 'react';

import { ListRow } from '@/components/layout/ListRow';
import { RowGroup } from '@/components/layout/RowGroup';
import { Sheet } from '@/components/layout/Sheet';
import { palette } from '@/constants/theme';
import type { Night } from '@/domain/nights/night';
import { useFormatter } from '@/hooks/useEnvironment';

interface NightMenuSheetProps {
  night: Night;
  onEdit: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function NightMenuSheet({
  night,
  onEdit,
  onDelete,
  onClose,
}: NightMenuSheetProps): ReactNode {
  const { formatDate } = useFormatter();

  function selectAction(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet title={formatDate(night.date)} onClose={onClose}>
      <RowGroup>
        <ListRow icon="edit-2" title="Edit night" onPress={() => selectAction(onEdit)} />
        <ListRow
          icon="trash-2"
          color={palette.error}
          title="Delete night"
          onPress={() => selectAction(onDelete)}
        />
      </RowGroup>
    </Sheet>
  );
}
