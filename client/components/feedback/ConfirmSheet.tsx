import type { ReactNode } from 'react';

import { palette } from '@/constants/theme';

import { ActionButton } from '../controls/ActionButton';
import { AppText } from '../display/AppText';
import { Sheet } from '../layout/Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Asks before something is lost. Keeping it is the prominent choice. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  return (
    <Sheet
      title={props.title}
      onClose={props.onCancel}
      footer={
        <>
          <ActionButton label={props.cancelLabel} variant="secondary" onPress={props.onCancel} />
          <ActionButton
            label={props.confirmLabel}
            variant="destructive"
            onPress={props.onConfirm}
          />
        </>
      }
    >
      <AppText color={palette.textSecondary}>{props.message}</AppText>
      {props.children}
    </Sheet>
  );
}
