import type {FC} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  useGetMailStatus,
  useRequestPasswordReset,
} from '../../api/generated/accounts';
import CardSkeleton from '../../components/feedback/CardSkeleton';
import EmptyState from '../../components/feedback/EmptyState';
import Notice from '../../components/feedback/Notice';
import QueryView from '../../components/feedback/QueryView';
import TextField from '../../components/form/TextField';
import Card from '../../components/layout/Card';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import WriteButton from '../../components/WriteButton';
import {useWrite} from '../../hooks/useWrite';
import type {ScreenProps} from '../../types/navigation';

const ForgotPasswordScreen: FC<ScreenProps<'ForgotPassword'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const query = useGetMailStatus();
  const form = useForm({defaultValues: route.params});
  const codeRequest = useWrite(useRequestPasswordReset(), {
    form,
    onSuccess: (_result, {data}) => navigation.navigate('ResetPassword', data),
  });

  const submitForm = form.handleSubmit(data => codeRequest.submit({data}));

  return (
    <Screen
      header={<Header title={t('account.forgotPassword.title')} />}
      footer={
        query.data?.isMailEnabled && (
          <WriteButton
            label={t('account.sendCode')}
            isPending={codeRequest.isPending}
            onPress={submitForm}
          />
        )
      }>
      <QueryView query={query} skeleton={<CardSkeleton contentHeight={56} />}>
        {({isMailEnabled}) => (
          <ScrollContent>
            {isMailEnabled ? (
              <Card>
                <Notice
                  tone="primary"
                  icon="email-lock-outline"
                  message={t('account.forgotPassword.hint')}
                />
                <TextField
                  control={form.control}
                  name="login"
                  label={t('auth.login')}
                  icon="account-outline"
                  isRequired
                  autoCapitalize="none"
                  autoCorrect={false}
                  autoComplete="username"
                  enterKeyHint="send"
                  onSubmitEditing={() => submitForm()}
                />
              </Card>
            ) : (
              <EmptyState
                icon="phone-in-talk-outline"
                title={t('errors.mail_disabled')}
                message={t('account.forgotPassword.mailDisabled')}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default ForgotPasswordScreen;
