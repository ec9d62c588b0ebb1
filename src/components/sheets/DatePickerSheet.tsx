import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../context/DeviceContext';
import {useTheme} from '../../context/ThemeContext';
import type {DatePickerProps} from '../../device/views';
import {useLocale} from '../../hooks/useLocale';
import {LANGUAGE_TAGS} from '../../i18n/locales';
import Button from '../Button';
import BottomSheet from './BottomSheet';

interface Props extends Pick<
  DatePickerProps,
  'mode' | 'value' | 'label' | 'minimumDate' | 'maximumDate'
> {
  onSelect(value: string): void;
  onClose(): void;
}

/** The platform's date or time picker, open while it is mounted. */
const DatePickerSheet: FC<Props> = ({
  value,
  onSelect,
  onClose,
  ...pickerProps
}) => {
  const {t} = useTranslation();
  const {datePicker} = useDevice();
  const {colors, isDark} = useTheme();
  const locale = useLocale();
  const [pendingValue, setPendingValue] = useState(value);

  const confirmValue = (confirmedValue: string): void => {
    onClose();
    onSelect(confirmedValue);
  };

  const picker = (
    <datePicker.Picker
      {...pickerProps}
      value={pendingValue}
      languageTag={LANGUAGE_TAGS[locale]}
      isDark={isDark}
      accentColor={colors.primary}
      onChange={datePicker.isDialog ? confirmValue : setPendingValue}
      onDismiss={onClose}
    />
  );
  if (datePicker.isDialog) {
    return picker;
  }
  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={pickerProps.label}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => confirmValue(pendingValue)}
        />
      }>
      {picker}
    </BottomSheet>
  );
};

export default DatePickerSheet;
