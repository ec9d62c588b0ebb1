import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import type {TitleRead} from '../../api/generated/api.schemas';
import Card from '../../components/layout/Card';
import Touchable from '../../components/Touchable';
import {radii, spacing} from '../../theme/tokens';
import PaymentOptions from './PaymentOptions';
import TitleHeading from './TitleHeading';

/** The title that the patient should pay first. */
const NextTitleCard: FC<{title: TitleRead}> = ({title}) => {
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('Title', {titleId: title.id})}
        style={styles.heading}>
        <TitleHeading title={title} showsBalance />
      </Touchable>
      <PaymentOptions title={title} />
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: {
    margin: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
});

export default NextTitleCard;
