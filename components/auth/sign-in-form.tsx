import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HotlineRow } from '@/components/support/hotline-panel';
import { ActionButton } from '@/components/ui/action-button';
import { Notice } from '@/components/ui/notice';
import { Panel } from '@/components/ui/panel';
import { Revealed } from '@/components/ui/revealed';
import { TextField } from '@/components/ui/text-field';
import { MAX_CREDENTIAL_LENGTH } from '@/constants/limits';
import { useSignIn } from '@/hooks/use-auth';
import { useExclusiveAction } from '@/hooks/use-exclusive-action';
import { signInFormSchema } from '@/validation/sign-in.schema';

const CREDENTIAL_FIELD = {
  limit: MAX_CREDENTIAL_LENGTH,
  isCounterQuiet: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** With `storedUsername` it asks only for the password. */
export function SignInForm({ storedUsername }: { storedUsername?: string }): ReactNode {
  const { t } = useTranslation();
  const { signIn, failure } = useSignIn();
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: standardSchemaResolver(signInFormSchema),
    defaultValues: { username: storedUsername ?? '', password: '' },
  });
  // Each attempt counts towards the account's lock, so a double tap must not send two.
  const { runAction: submitForm, isRunning } = useExclusiveAction(
    handleSubmit((credentials) => signIn(credentials)),
  );

  return (
    <Panel>
      {failure && (
        <Revealed>
          <Notice tone="danger" icon={failure.isAccountLocked ? 'lock' : undefined} text={failure.text} />
          {failure.isAccountLocked && <HotlineRow />}
        </Revealed>
      )}
      {storedUsername === undefined && (
        <TextField
          {...CREDENTIAL_FIELD}
          control={control}
          name="username"
          label={t('signIn.username')}
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      <TextField
        {...CREDENTIAL_FIELD}
        control={control}
        name="password"
        label={t('signIn.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        secureTextEntry={!isPasswordShown}
        onSubmitEditing={submitForm}
        action={{
          icon: isPasswordShown ? 'eye-off' : 'eye',
          label: t(isPasswordShown ? 'signIn.hidePassword' : 'signIn.showPassword'),
          onPress: () => setIsPasswordShown(!isPasswordShown),
        }}
      />
      <ActionButton label={t('signIn.action')} isBusy={isRunning} onPress={submitForm} />
    </Panel>
  );
}
