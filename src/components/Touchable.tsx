import type {ComponentProps, FC, ReactNode} from 'react';
import {TouchableRipple} from 'react-native-paper';

type Props = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & {
  children?: ReactNode;
};

/** Paper's ripple, clipped to the corners and accepting several children. */
const Touchable: FC<Props> = ({children, ...rippleProps}) => (
  <TouchableRipple role="button" borderless {...rippleProps}>
    <>{children}</>
  </TouchableRipple>
);

export default Touchable;
