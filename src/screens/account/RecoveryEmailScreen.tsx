import {type FC, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  useGetRecoveryEmail,
  useRequestEmailChange,
} from '../../api/generated/accounts';
import CardSkeleton from '../../components/feedback/CardSkeleton';
import EmptyState from '../../components/feedback/EmptyState';
import Notice from '../../components/feedback/Notice';
import QueryView from '../../components/feedback/QueryView';
import PasswordField from '../../components/form/PasswordField';
import TextField from '../../components/form/TextField';
import Card from '../../components/layout/Card';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import WriteButton from '../../components/WriteButton';
import {useWrite} from '../../hooks/useWrite';
import EmailCodeSheet from './EmailCodeSheet';

const RecoveryEmailScreen: FC = () => {
  const {t} = useTranslation();
  const query = useGetRecoveryEmail();
  const [pendingEmail, setPendingEmail] = useState<string | null>(null);
  const form = useForm({defaultValues: {email: '', password: ''}});
  const codeRequest = useWrite(useRequestEmailChange(), {
    form,
    onSuccess: (_result, {data}) => setPendingEmail(data.email),
  });

  const submitForm = form.handleSubmit(data => codeRequest.submit({data}));

  return (
    <Screen
      header={<Header title={t('settings.recoveryEmail')} />}
      dataUpdatedAt={query.dataUpdatedAt}
      footer={
        query.data?.isMailEnabled && (
          <WriteButton
            label={t('account.sendCode')}
            isPending={codeRequest.isPending}
            onPress={submitForm}
          />
        )
      }>
      <QueryView query={query} skeleton={<CardSkeleton contentHeight={124} />}>
        {({isMailEnabled, isConfirmed, email}) => (
          <ScrollContent>
            {isMailEnabled ? (
              <Card>
                {isConfirmed && email ? (
                  <Notice
                    tone="success"
                    icon="email-check-outline"
                    title={email}
                    message={t('account.recoveryEmail.current')}
                  />
                ) : (
                  <Notice
                    tone="primary"
                    icon="email-lock-outline"
                    message={t('account.recoveryEmail.hint')}
                  />
                )}
                <TextField
                  control={form.control}
                  name="email"
                  label={t('account.recoveryEmail.email')}
                  icon="email-outline"
                  isRequired
                  inputMode="email"
                  autoCapitalize="none"
                  autoComplete="email"
                  enterKeyHint="next"
                  submitBehavior="submit"
                  onSubmitEditing={() => form.setFocus('password')}
                />
                <PasswordField
                  control={form.control}
                  name="password"
                  label={t('auth.newPassword.current')}
                  autoComplete="current-password"
                  enterKeyHint="send"
                  onSubmitEditing={() => submitForm()}
                />
              </Card>
            ) : (
              <EmptyState
                icon="email-off-outline"
                title={t('account.recoveryEmail.mailDisabled')}
                message={t('account.recoveryEmail.mailDisabledHint')}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
      {pendingEmail ? (
        <EmailCodeSheet
          email={pendingEmail}
          onConfirmed={() => form.reset()}
          onClose={() => setPendingEmail(null)}
        />
      ) : null}
    </Screen>
  );
};

export default RecoveryEmailScreen;
