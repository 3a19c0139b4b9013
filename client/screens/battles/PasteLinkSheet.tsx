import { useState, type ReactNode } from 'react';

import { TextButton } from '@/components/controls/TextButton';
import { TextField } from '@/components/controls/TextField';
import { SubmitButton } from '@/components/feedback/SubmitButton';
import { Sheet } from '@/components/layout/Sheet';
import { Column } from '@/components/layout/Stack';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { readClipboardText, receiveLink } from '@/stores/battles/pendingInvite';

const NO_LINK_MESSAGE = 'There’s no Duskwell invite in that. Paste the whole link or message.';
const CLIPBOARD_MESSAGE = 'There’s nothing to paste. Copy the link, then try again.';

export function PasteLinkSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  const pasting = useAction(readClipboardText, {
    onSuccess: (content) => (content ? changeText(content) : setError(CLIPBOARD_MESSAGE)),
    onFailure: () => setError(CLIPBOARD_MESSAGE),
  });
  const opening = useAction(receiveLink, {
    onSuccess: (isInvite) => (isInvite ? onClose() : setError(NO_LINK_MESSAGE)),
  });
  const submit = (): void => opening.run(text);

  return (
    <Sheet
      title="Open an invite"
      onClose={onClose}
      footer={<SubmitButton label="Open invite" action={opening} onPress={submit} />}
    >
      <Column gap={space.lg} style={{ paddingBottom: space.sm }}>
        <TextField
          label="Invite link"
          placeholder="https://…"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          value={text}
          error={error}
          onChangeText={changeText}
          onSubmitEditing={submit}
        />
        <TextButton label="Paste" icon="clipboard" onPress={() => pasting.run()} />
      </Column>
    </Sheet>
  );
}
