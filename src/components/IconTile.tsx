import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import type {Tone} from '../theme/colors';
import {radii, sizes} from '../theme/tokens';
import type {IconName} from '../types/icons';
import Icon from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
}

const IconTile: FC<Props> = ({icon, tone = 'primary'}) => {
  const {tones} = useTheme();
  return (
    <View style={[styles.tile, {backgroundColor: tones[tone].background}]}>
      <Icon name={icon} size={22} tone={tone} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconTile;
