import { RefreshControl, type ScrollViewProps } from 'react-native';

import { palette } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useAppContext } from '@/hooks/useAppContext';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useProfile } from '@/hooks/useProfile';
import { syncHealthNights } from '@/stores/health/healthActions';

/** Syncs whenever the app comes forward. Returns the pull-to-refresh control of a wearable user. */
export function useHealthRefresh(): ScrollViewProps['refreshControl'] {
  const context = useAppContext();
  const { source } = useProfile();
  const refresh = useAction(syncHealthNights);
  useForegroundEffect(() => void syncHealthNights(context));
  if (source !== 'wearable') return undefined;
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={() => refresh.run()}
      tintColor={palette.action}
      colors={[palette.action]}
      progressBackgroundColor={palette.card}
    />
  );
}
