import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton } from '@/components/controls/ActionButton';
import { PageHeading } from '@/components/display/Headings';
import { Icon } from '@/components/display/Icon';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { Emblem } from '@/components/rewards/Emblem';
import { palette } from '@/constants/theme';
import { passwordResetSchema } from '@/domain/account/credentials';
import { useRequest } from '@/hooks/useRequest';
import type { ScreenProps } from '@/navigation/routes';
import { sendPasswordReset } from '@/stores/account/session';

import { EMAIL_FIELD, FormField } from './FormField';
import { RequestButton } from './RequestButton';

export function PasswordResetScreen({
  navigation,
  route,
}: ScreenProps<'PasswordReset'>): ReactNode {
  const [isSent, setIsSent] = useState(false);
  const form = useForm({ defaultValues: route.params, resolver: zodResolver(passwordResetSchema) });
  const request = useRequest(sendPasswordReset, () => setIsSent(true));
  const submit = form.handleSubmit(({ email }) => request.run(email));

  if (isSent) {
    return (
      <Screen
        header={<NavigationBar />}
        footer={<ActionButton label="Back to sign in" onPress={() => navigation.goBack()} />}
      >
        <Emblem color={palette.action}>
          <Icon name="mail" size={44} color={palette.action} />
        </Emblem>
        <PageHeading
          title="Check your inbox"
          subtitle={`If ${form.getValues('email').trim()} has an account, a link to choose a new password is on its way.`}
          isCentered
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={<NavigationBar />}
      footer={<RequestButton label="Send reset link" request={request} onPress={submit} />}
    >
      <PageHeading
        title="Reset your password"
        subtitle="We’ll email you a link to choose a new one."
      />
      <FormField
        {...EMAIL_FIELD}
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}
