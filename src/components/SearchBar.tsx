import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput} from 'react-native';
import {useStyles, useTheme} from '../context/ThemeContext';
import type {Theme} from '../theme/theme';
import {radii, sizes, spacing, typography} from '../theme/tokens';
import Icon from './Icon';
import IconButton from './IconButton';
import Row from './layout/Row';

const MAX_QUERY_LENGTH = 200;

interface Props {
  value: string;
  onChange(value: string): void;
  placeholder: string;
  autoFocus?: boolean;
}

/** Goes in a Screen's `header`, below the Header. */
const SearchBar: FC<Props> = ({value, onChange, placeholder, autoFocus}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(createStyles);
  return (
    <Row style={styles.bar}>
      <Icon name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={colors.secondaryText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value ? (
        <IconButton
          icon="close"
          color="secondaryText"
          label={t('common.clear')}
          onPress={() => onChange('')}
        />
      ) : null}
    </Row>
  );
};

const createStyles = ({colors}: Theme) =>
  StyleSheet.create({
    bar: {
      marginHorizontal: spacing.lg,
      marginBottom: spacing.md,
      paddingLeft: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.surface,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      padding: 0,
      fontFamily: typography.reading.fontFamily,
      fontSize: typography.reading.fontSize,
      color: colors.text,
    },
  });

export default SearchBar;
