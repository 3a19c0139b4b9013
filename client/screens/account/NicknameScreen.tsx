import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { PageHeading } from '@/components/display/Headings';
import { DiscardPrompt } from '@/components/feedback/DiscardPrompt';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { useAccount } from '@/hooks/useAccount';
import { useRequest } from '@/hooks/useRequest';
import { useStepFlow } from '@/hooks/useStepFlow';
import { saveNickname } from '@/stores/account/session';
import { profileSchema } from '@shared/profile';

import { FormField, NICKNAME_FIELD } from './FormField';
import { RequestButton } from './RequestButton';

export function NicknameScreen(): ReactNode {
  const account = useAccount();
  const form = useForm({
    defaultValues: { nickname: account?.nickname ?? '' },
    resolver: zodResolver(profileSchema),
  });
  const flow = useStepFlow(useFormState({ control: form.control }).isDirty);
  const request = useRequest(saveNickname, flow.finish);
  const submit = form.handleSubmit(({ nickname }) => account && request.run(account.uid, nickname));

  return (
    <Screen
      header={<NavigationBar exit="close" />}
      footer={
        <RequestButton label="Save" request={request} isDisabled={!account} onPress={submit} />
      }
    >
      <PageHeading
        title="Your nickname"
        subtitle="Friends see it in the battles that you create or accept from now on."
      />
      <FormField
        {...NICKNAME_FIELD}
        control={form.control}
        name="nickname"
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <DiscardPrompt flow={flow} />
    </Screen>
  );
}
