import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../context/ThemeContext';

const LETTER_PATH =
  'M28 0a23 23 0 0 1 0 46h-8v5a5 5 0 0 1-5 5h-5a5 5 0 0 1-5-5V23A23 23 0 0 1 28 0Z';
const CROSS_PATH =
  'M24.5 14a3.5 3.5 0 0 1 7 0v5.5H37a3.5 3.5 0 0 1 0 7h-5.5V32a3.5 3.5 0 0 1-7 0v-5.5H19a3.5 3.5 0 0 1 0-7h5.5Z';

const Logo: FC<{size: number}> = ({size}) => {
  const {colors} = useTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 56 56"
      style={styles.logo}>
      <Path
        d={LETTER_PATH + CROSS_PATH}
        fill={colors.onHeader}
        fillRule="evenodd"
      />
    </Svg>
  );
};

const styles = StyleSheet.create({logo: {flexShrink: 0}});

export default Logo;
