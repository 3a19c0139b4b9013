import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { DuskCard } from '@/components/feedback/DuskCard';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { NewerFormatError } from '@/stores/persistence/manifest';

const UPDATE_TEXT = {
  title: 'Please update Duskwell',
  message:
    'Your nights were saved by a newer version. They are untouched, and will open again once you update the app.',
};

const CRASH_TEXT = {
  title: 'Something went wrong',
  message: 'Everything you saved is still on this phone. Restart to carry on.',
};

export function FatalErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen>
      <Column style={styles.centered}>
        {error instanceof NewerFormatError ? (
          <DuskCard {...UPDATE_TEXT} />
        ) : (
          <DuskCard {...CRASH_TEXT}>
            <ActionButton label="Restart Duskwell" onPress={() => resetErrorBoundary()} />
          </DuskCard>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ centered: { flex: 1, justifyContent: 'center' } });
