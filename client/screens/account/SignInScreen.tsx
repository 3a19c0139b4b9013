import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton } from '@/components/controls/ActionButton';
import { TextButton } from '@/components/controls/TextButton';
import { Footnote, PageHeading } from '@/components/display/Headings';
import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { palette, space } from '@/constants/theme';
import { MIN_PASSWORD_LENGTH, signInSchema, signUpSchema } from '@/domain/account/credentials';
import { useRequest } from '@/hooks/useRequest';
import type { ScreenProps } from '@/navigation/routes';
import { signIn, signUp } from '@/stores/account/session';

import { EMAIL_FIELD, FormField, NICKNAME_FIELD } from './FormField';
import { RequestButton } from './RequestButton';

const MODES = {
  signUp: {
    title: 'Create your account',
    subtitle: 'Battles need one, so your friend knows who they’re up against.',
    submitLabel: 'Create account',
    switchLabel: 'I already have an account',
    schema: signUpSchema,
    action: signUp,
  },
  signIn: {
    title: 'Welcome back',
    subtitle: 'Sign in to pick up your battles.',
    submitLabel: 'Sign in',
    switchLabel: 'Create a new account',
    schema: signInSchema,
    action: signIn,
  },
};

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const isSignUp = route.params.mode === 'signUp';
  const mode = MODES[route.params.mode];
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const form = useForm({
    defaultValues: { nickname: '', email: '', password: '' },
    resolver: zodResolver(mode.schema),
  });
  const { control } = form;
  const request = useRequest(mode.action, () => navigation.isFocused() && navigation.goBack());
  const submit = form.handleSubmit((values) => request.run(values));

  function switchMode(): void {
    form.reset(form.getValues());
    request.clearError();
    navigation.setParams({ mode: isSignUp ? 'signIn' : 'signUp' });
  }

  return (
    <Screen
      scrollKey={route.params.mode}
      header={<NavigationBar exit="close" />}
      footer={<RequestButton label={mode.submitLabel} request={request} onPress={submit} />}
    >
      <Column gap={space.lg}>
        <PageHeading title={mode.title} subtitle={mode.subtitle} />
        {isSignUp && (
          <FormField
            {...NICKNAME_FIELD}
            control={control}
            name="nickname"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('email')}
          />
        )}
        <FormField
          {...EMAIL_FIELD}
          control={control}
          name="email"
          onChange={request.clearError}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormField
          control={control}
          name="password"
          onChange={request.clearError}
          label="Password"
          placeholder={isSignUp ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
          autoComplete={isSignUp ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          secureTextEntry={!isPasswordVisible}
          returnKeyType="go"
          onSubmitEditing={() => submit()}
        />
        <Row isSpread>
          <TextButton
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            icon={isPasswordVisible ? 'eye-off' : 'eye'}
            color={palette.textSecondary}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
          {!isSignUp && (
            <TextButton
              label="Forgot it?"
              onPress={() =>
                navigation.navigate('PasswordReset', { email: form.getValues('email') })
              }
            />
          )}
        </Row>
        <ActionButton label={mode.switchLabel} variant="plain" onPress={switchMode} />
        <Footnote>
          Opponents get your nickname, time zone and battle scores, never your email. Your nights
          stay on this phone.
        </Footnote>
      </Column>
    </Screen>
  );
}
