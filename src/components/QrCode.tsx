// react-native-qrcode-svg wraps this same encoder, and adds 530 KB of CSS parser to the bundle.
import {create as encodeQrCode} from 'qrcode';
import {type FC, memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../context/ThemeContext';

interface Props {
  value: string;
  size: number;
}

/** Its parent supplies the quiet zone: a margin in the colour `paper`. */
const QrCode: FC<Props> = ({value, size}) => {
  const {colors} = useTheme();
  // A code on a screen is never damaged, and the lowest level gives the largest modules.
  const {modules} = encodeQrCode(value, {errorCorrectionLevel: 'L'});
  const squares = Array.from(modules.data, (isDark, index) =>
    isDark
      ? `M${index % modules.size} ${Math.floor(index / modules.size)}h1v1h-1z`
      : '',
  );
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${modules.size} ${modules.size}`}>
      <Path d={squares.join('')} fill={colors.ink} />
    </Svg>
  );
};

export default memo(QrCode);
