import type {FC} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  useCompletePasswordReset,
  useLogIn,
  useRequestPasswordReset,
} from '../../api/generated/accounts';
import Notice from '../../components/feedback/Notice';
import PasswordField from '../../components/form/PasswordField';
import TextField from '../../components/form/TextField';
import Card from '../../components/layout/Card';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import WriteButton from '../../components/WriteButton';
import {useWrite} from '../../hooks/useWrite';
import {useSessionActions} from '../../state/useSessionActions';
import type {ScreenProps} from '../../types/navigation';
import {MAILED_CODE_INPUT} from './mailedCodeInput';

const ResetPasswordScreen: FC<ScreenProps<'ResetPassword'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const {startSession} = useSessionActions();
  const {login} = route.params;
  const sentMessage = t('account.forgotPassword.sent', {login});
  const form = useForm({defaultValues: {code: '', newPassword: ''}});
  const codeRequest = useWrite(useRequestPasswordReset(), {
    successMessage: sentMessage,
  });
  const authentication = useWrite(useLogIn(), {onSuccess: startSession});
  const passwordReset = useWrite(useCompletePasswordReset(), {
    form,
    successMessage: t('auth.newPassword.saved'),
    onSuccess: async (_result, {data}) => {
      const credentials = {login, password: data.newPassword};
      if (!(await authentication.submit({data: credentials}))) {
        navigation.popToTop();
      }
    },
  });

  const submitForm = form.handleSubmit(values =>
    passwordReset.submit({data: {login, ...values}}),
  );

  return (
    <Screen
      header={<Header title={t('account.forgotPassword.title')} />}
      footer={
        <WriteButton
          label={t('auth.newPassword.save')}
          isPending={passwordReset.isPending}
          onPress={submitForm}
        />
      }>
      <ScrollContent>
        <Card>
          <Notice
            tone="success"
            icon="email-check-outline"
            message={sentMessage}
          />
          <TextField
            {...MAILED_CODE_INPUT}
            control={form.control}
            name="code"
            label={t('account.code')}
          />
          <PasswordField
            control={form.control}
            name="newPassword"
            label={t('auth.newPassword.label')}
            hint={t('auth.newPassword.minimumLength')}
            autoComplete="new-password"
            enterKeyHint="done"
            onSubmitEditing={() => submitForm()}
          />
        </Card>
        <WriteButton
          variant="text"
          label={t('account.sendAnotherCode')}
          isPending={codeRequest.isPending}
          onPress={() => codeRequest.submit({data: {login}})}
        />
      </ScrollContent>
    </Screen>
  );
};

export default ResetPasswordScreen;
