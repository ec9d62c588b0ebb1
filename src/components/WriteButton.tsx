import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../hooks/useIsOnline';
import Button, {type ButtonProps} from './Button';

/** A button whose action needs the server. Offline it is disabled, and says why. */
const WriteButton: FC<ButtonProps> = props => {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  return isOnline ? (
    <Button {...props} />
  ) : (
    <Button {...props} isDisabled hint={t('common.needsConnection')} />
  );
};

export default WriteButton;
