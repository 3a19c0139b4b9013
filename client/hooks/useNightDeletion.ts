import { showNotice } from '@/components/feedback/notices';
import type { Night } from '@/domain/nights/night';
import { deleteNight, restoreNight } from '@/stores/nights/nightActions';

import { useAction } from './useAction';
import { useFormatter } from './useEnvironment';

/** Returns a function that deletes a night and offers to undo it. */
export function useNightDeletion(onDeleted?: () => void): (night: Night) => void {
  const { formatDate } = useFormatter();
  const restoration = useAction(restoreNight, {
    failureNotice: 'The night couldn’t be put back.',
    onSuccess: (isRestored) => {
      if (!isRestored) showNotice({ message: 'You’ve logged that date again, so it was kept.' });
    },
  });
  const deletion = useAction(deleteNight, {
    failureNotice: 'The night couldn’t be deleted.',
    onSuccess: (deletedNight) => {
      onDeleted?.();
      showNotice({
        message: `${formatDate(deletedNight.night.date)} deleted.`,
        action: { label: 'Undo', onPress: () => restoration.run(deletedNight) },
      });
    },
  });
  return deletion.run;
}
