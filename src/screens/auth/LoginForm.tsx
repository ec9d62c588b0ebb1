import {useNavigation} from '@react-navigation/native';
import {type FC, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useLogIn} from '../../api/generated/accounts';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/feedback/Notice';
import PasswordField from '../../components/form/PasswordField';
import TextField from '../../components/form/TextField';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import WriteButton from '../../components/WriteButton';
import {useLocale} from '../../hooks/useLocale';
import {useWrite} from '../../hooks/useWrite';
import type {Locale} from '../../i18n/locales';
import {useLockedUser} from '../../state/appLock';
import {useAuthState} from '../../state/session';
import {useSessionActions} from '../../state/useSessionActions';
import {radii, spacing} from '../../theme/tokens';
import BiometricUnlock from './BiometricUnlock';

const LoginForm: FC<{chosenLocale?: Locale}> = ({chosenLocale}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const deviceLocale = useLocale();
  const authState = useAuthState();
  const lockedUser = useLockedUser();
  const {startSession} = useSessionActions();
  const expiry = authState.status === 'unauthenticated' ? authState : null;
  const [rejection, setRejection] = useState<string>();
  const form = useForm({
    defaultValues: {
      login: lockedUser?.login ?? expiry?.login ?? '',
      password: '',
    },
  });
  const login = useWrite(useLogIn(), {
    form,
    onSuccess: startSession,
    onRejection: {
      invalid_credentials: message => setRejection(message),
      account_blocked: message => setRejection(message),
      temporary_password_expired: message => setRejection(message),
      throttled: message => setRejection(message),
    },
  });

  const submitForm = form.handleSubmit(credentials => {
    setRejection(undefined);
    return login.submit({
      data: {...credentials, locale: chosenLocale, deviceLocale},
    });
  });

  return (
    <Card style={styles.card}>
      <Column>
        <AppText role="heading" variant="title">
          {t('auth.signIn')}
        </AppText>
        <AppText color="secondaryText">{t('auth.signInHint')}</AppText>
      </Column>
      {rejection ? (
        <Notice tone="error" icon="alert-circle-outline" title={rejection} />
      ) : null}
      {expiry?.expiryCode && !rejection && (
        <Notice
          tone="warning"
          icon="lock-clock"
          message={t(`errors.${expiry.expiryCode}`)}
        />
      )}
      <TextField
        control={form.control}
        name="login"
        label={t('auth.login')}
        icon="account-outline"
        isRequired
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      <Column gap="md">
        <WriteButton
          label={t('auth.signIn')}
          isPending={login.isPending}
          onPress={submitForm}
        />
        {lockedUser && <BiometricUnlock />}
        <Button
          variant="text"
          label={t('auth.forgotPassword')}
          onPress={() =>
            navigation.navigate('ForgotPassword', {
              login: form.getValues('login'),
            })
          }
        />
      </Column>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
  },
});

export default LoginForm;
