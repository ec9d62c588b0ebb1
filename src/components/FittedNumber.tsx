import {type ComponentProps, type FC, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {type TextVariant, typography} from '../theme/tokens';
import AppText from './AppText';

/** An upper bound of the mean width of an amount's characters in Inter, in ems. */
const CHARACTER_WIDTH = 0.62;

interface Props extends Pick<ComponentProps<typeof AppText>, 'color' | 'tone'> {
  text: string;
  variant: TextVariant;
}

/** A large figure that shrinks to its container's width instead of wrapping. */
const FittedNumber: FC<Props> = ({text, ...textProps}) => {
  const {fontScale} = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const {fontSize} = typography[textProps.variant];
  const fittingFontSize = width / (text.length * CHARACTER_WIDTH * fontScale);

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <AppText
        {...textProps}
        isTabular
        numberOfLines={1}
        style={width > 0 && {fontSize: Math.min(fontSize, fittingFontSize)}}>
        {text}
      </AppText>
    </View>
  );
};

export default FittedNumber;
