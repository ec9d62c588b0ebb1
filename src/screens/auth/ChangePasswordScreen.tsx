import type {FC} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useChangePassword} from '../../api/generated/accounts';
import Notice from '../../components/feedback/Notice';
import PasswordField from '../../components/form/PasswordField';
import Card from '../../components/layout/Card';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import LogoutButton from '../../components/LogoutButton';
import WriteButton from '../../components/WriteButton';
import {useWrite} from '../../hooks/useWrite';
import {useAccount} from '../../state/session';
import {useSessionActions} from '../../state/useSessionActions';
import type {ScreenProps} from '../../types/navigation';

const ChangePasswordScreen: FC<ScreenProps<'ChangePassword'>> = ({
  navigation,
}) => {
  const {t} = useTranslation();
  const {updateAccount} = useSessionActions();
  const isTemporary = useAccount().user.mustChangePassword;
  const form = useForm({
    defaultValues: {currentPassword: '', newPassword: '', repeatedPassword: ''},
  });
  const passwordChange = useWrite(useChangePassword(), {
    form,
    successMessage: t('auth.newPassword.saved'),
    onSuccess: account => {
      updateAccount(account);
      if (!isTemporary) {
        navigation.goBack();
      }
    },
  });

  const submitForm = form.handleSubmit(({currentPassword, newPassword}) =>
    passwordChange.submit({data: {currentPassword, newPassword}}),
  );

  return (
    <Screen
      header={
        <Header
          title={t(
            isTemporary
              ? 'auth.newPassword.title'
              : 'auth.newPassword.changeTitle',
          )}
        />
      }
      footer={
        <WriteButton
          label={t('auth.newPassword.save')}
          isPending={passwordChange.isPending}
          onPress={submitForm}
        />
      }>
      <ScrollContent>
        <Card>
          <Notice
            tone="primary"
            icon="shield-key-outline"
            message={t(
              isTemporary
                ? 'auth.newPassword.hint'
                : 'auth.newPassword.changeHint',
            )}
          />
          {!isTemporary && (
            <PasswordField
              control={form.control}
              name="currentPassword"
              label={t('auth.newPassword.current')}
              autoComplete="current-password"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('newPassword')}
            />
          )}
          <PasswordField
            control={form.control}
            name="newPassword"
            label={t('auth.newPassword.label')}
            icon="lock-plus-outline"
            hint={t('auth.newPassword.minimumLength')}
            autoComplete="new-password"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('repeatedPassword')}
          />
          <PasswordField
            control={form.control}
            name="repeatedPassword"
            label={t('auth.newPassword.repeat')}
            icon="lock-check-outline"
            rules={{
              validate: (value, {newPassword}) =>
                value === newPassword || t('auth.newPassword.mismatch'),
            }}
            autoComplete="new-password"
            enterKeyHint="done"
            onSubmitEditing={() => submitForm()}
          />
        </Card>
        {isTemporary && <LogoutButton variant="text" />}
      </ScrollContent>
    </Screen>
  );
};

export default ChangePasswordScreen;
