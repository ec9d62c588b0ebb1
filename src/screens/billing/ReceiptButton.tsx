import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';

const ReceiptButton: FC<{path: string}> = ({path}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const label = t('billing.receipt');
  return (
    <Button
      variant="text"
      label={label}
      onPress={() => navigation.navigate('Pdf', {path, title: label})}
    />
  );
};

export default ReceiptButton;
