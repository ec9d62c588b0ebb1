import type {FC} from 'react';
import {type Control, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import ClinicTimeNotice from '../../../components/feedback/ClinicTimeNotice';
import ChipField from '../../../components/form/ChipField';
import DateField from '../../../components/form/DateField';
import type {BlockValues} from './blockPeriod';

const BlockPeriodFields: FC<{control: Control<BlockValues>}> = ({control}) => {
  const {t} = useTranslation();
  const isAllDay = useWatch({control, name: 'isAllDay'});
  const required = t('booking.chooseTime');
  const orderError = t('agenda.block.endBeforeStart');

  return (
    <>
      <ChipField
        control={control}
        name="isAllDay"
        label={t('agenda.form.when')}
        options={[
          {value: false, label: t('agenda.block.partOfDay')},
          {value: true, label: t('agenda.block.wholeDays')},
        ]}
      />
      <DateField
        control={control}
        name="startDate"
        mode="date"
        label={t(isAllDay ? 'agenda.block.firstDay' : 'agenda.form.date')}
      />
      {isAllDay && (
        <DateField
          control={control}
          name="endDate"
          mode="date"
          label={t('agenda.block.lastDay')}
          rules={{
            validate: (endDate, {startDate}) =>
              endDate >= startDate || orderError,
          }}
        />
      )}
      {!isAllDay && (
        <>
          <DateField
            control={control}
            name="startTime"
            mode="time"
            label={t('agenda.block.startTime')}
            rules={{required}}
          />
          <DateField
            control={control}
            name="endTime"
            mode="time"
            label={t('agenda.block.endTime')}
            rules={{
              required,
              validate: (endTime, {startTime}) =>
                endTime > startTime || orderError,
            }}
          />
          <ClinicTimeNotice />
        </>
      )}
    </>
  );
};

export default BlockPeriodFields;
