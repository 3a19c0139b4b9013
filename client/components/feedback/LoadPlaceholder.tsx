import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { palette, space } from '@/constants/theme';
import type { PendingLoad } from '@/hooks/useDocuments';

import { Banner } from './Banner';

/** Stands in for content whose data is loading or could not be read. */
export function LoadPlaceholder({ load }: { load: PendingLoad }): ReactNode {
  if (load.status === 'loading') {
    return (
      <ActivityIndicator
        accessibilityLabel="Loading"
        color={palette.action}
        style={styles.spinner}
      />
    );
  }
  return (
    <Banner
      tone="error"
      title="This didn’t load"
      message="Your data is still on this phone."
      action={{ label: 'Try again', onPress: load.retry }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xxxl } });
