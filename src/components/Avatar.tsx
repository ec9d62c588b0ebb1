import type {FC} from 'react';
import {Avatar as PaperAvatar} from 'react-native-paper';
import {useTheme} from '../context/ThemeContext';
import {fonts, sizes} from '../theme/tokens';
import {getInitials} from '../utils/names';

interface Props {
  name: string;
  size?: number;
}

const Avatar: FC<Props> = ({name, size = sizes.iconTile}) => {
  const {tones} = useTheme();
  return (
    <PaperAvatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={tones.primary.text}
      maxFontSizeMultiplier={1}
      style={{backgroundColor: tones.primary.background}}
      labelStyle={{
        fontFamily: fonts.semibold,
        fontSize: size * 0.37,
        lineHeight: size,
      }}
    />
  );
};

export default Avatar;
