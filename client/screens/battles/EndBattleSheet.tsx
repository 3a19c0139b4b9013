import type { ReactNode } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/display/AppText';
import { Banner } from '@/components/feedback/Banner';
import { Sheet } from '@/components/layout/Sheet';
import { palette } from '@/constants/theme';

import { describeRequestError, type RequestError } from '../account/requestText';

interface EndBattleSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  request: { isPending: boolean; error: RequestError | null; clearError: () => void };
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirms a withdrawal, decline or forfeit, and stays open until the server has answered. */
export function EndBattleSheet({ request, ...props }: EndBattleSheetProps): ReactNode {
  function dismissSheet(): void {
    request.clearError();
    props.onCancel();
  }

  return (
    <Sheet
      title={props.title}
      onClose={dismissSheet}
      footer={
        <>
          <ActionButton label={props.cancelLabel} variant="secondary" onPress={dismissSheet} />
          <ActionButton
            label={props.confirmLabel}
            variant="destructive"
            isBusy={request.isPending}
            onPress={props.onConfirm}
          />
        </>
      }
    >
      <AppText color={palette.textSecondary}>{props.message}</AppText>
      {request.error && <Banner tone="error" message={describeRequestError(request.error)} />}
    </Sheet>
  );
}
