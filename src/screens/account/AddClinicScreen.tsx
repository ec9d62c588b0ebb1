import type {FC} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useRedeemLinkCode} from '../../api/generated/accounts';
import Notice from '../../components/feedback/Notice';
import TextField from '../../components/form/TextField';
import Card from '../../components/layout/Card';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import WriteButton from '../../components/WriteButton';
import {useWrite} from '../../hooks/useWrite';
import {useSessionActions} from '../../state/useSessionActions';
import type {ScreenProps} from '../../types/navigation';

const AddClinicScreen: FC<ScreenProps<'AddClinic'>> = ({navigation}) => {
  const {t} = useTranslation();
  const {updateAccount} = useSessionActions();
  const form = useForm({defaultValues: {code: ''}});
  const redemption = useWrite(useRedeemLinkCode(), {
    form,
    successMessage: t('account.addClinic.added'),
    onSuccess: account => {
      updateAccount(account);
      navigation.replace('ClinicPicker');
    },
  });

  const submitForm = form.handleSubmit(data => redemption.submit({data}));

  return (
    <Screen
      header={<Header title={t('settings.addClinic')} />}
      footer={
        <WriteButton
          label={t('account.addClinic.submit')}
          isPending={redemption.isPending}
          onPress={submitForm}
        />
      }>
      <ScrollContent>
        <Card>
          <Notice
            tone="primary"
            icon="hospital-building"
            message={t('account.addClinic.hint')}
          />
          <TextField
            control={form.control}
            name="code"
            label={t('account.addClinic.code')}
            placeholder="XXXX-XXXX-XXXX"
            icon="link-variant"
            isRequired
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
            onSubmitEditing={() => submitForm()}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
};

export default AddClinicScreen;
