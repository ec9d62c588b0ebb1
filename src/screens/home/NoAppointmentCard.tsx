import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import WriteButton from '../../components/WriteButton';

const NoAppointmentCard: FC<{onBook(): void}> = ({onBook}) => {
  const {t} = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="calendar-blank-outline" />
        <Column fills>
          <AppText variant="title">{t('home.noAppointment')}</AppText>
          <AppText color="secondaryText">{t('home.noAppointmentHint')}</AppText>
        </Column>
      </Row>
      <WriteButton
        icon="calendar-plus"
        label={t('booking.title')}
        onPress={onBook}
      />
    </Card>
  );
};

export default NoAppointmentCard;
