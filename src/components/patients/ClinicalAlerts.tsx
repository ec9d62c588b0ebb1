import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {joinDetails} from '../../utils/text';
import Notice from '../feedback/Notice';

/** Renders nothing for a patient without alerts. */
const ClinicalAlerts: FC<{alerts?: string[] | null}> = ({alerts}) => {
  const {t} = useTranslation();
  if (!alerts?.length) {
    return null;
  }
  return (
    <View
      accessible
      role="note"
      aria-label={t('patients.alerts', {alerts: alerts.join(', ')})}>
      <Notice tone="error" icon="alert" title={joinDetails(...alerts)} />
    </View>
  );
};

export default ClinicalAlerts;
