import type {FC} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AttachmentLabel} from '../../api/generated/api.schemas';
import ChipField from '../../components/form/ChipField';
import TeethField from '../../components/plans/TeethField';
import {useMembership} from '../../state/session';

export interface PhotoDetails {
  label: AttachmentLabel;
  teeth: number[];
  isShared: boolean;
}

const PhotoFields: FC<{control: Control<PhotoDetails>}> = ({control}) => {
  const {t} = useTranslation();
  const {platform} = useMembership().clinic;
  return (
    <>
      <ChipField
        control={control}
        name="label"
        label={t('photos.form.label')}
        isRequired
        options={Object.values(AttachmentLabel).map(value => ({
          value,
          label: t(`photos.label.${value}`),
        }))}
      />
      {platform === 'dental' && <TeethField control={control} name="teeth" />}
      <ChipField
        control={control}
        name="isShared"
        label={t('photos.form.audience')}
        options={[
          {value: false, label: t('photos.private')},
          {value: true, label: t('photos.form.staffAndPatient')},
        ]}
      />
    </>
  );
};

export default PhotoFields;
