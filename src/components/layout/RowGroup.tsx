import {Children, type FC, type PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import Card from './Card';

/** A card of ListRows with dividers between them. */
const RowGroup: FC<PropsWithChildren> = ({children}) => (
  <Card style={styles.card}>
    {Children.map(Children.toArray(children), (row, index) => (
      <>
        {index > 0 && <Divider bold horizontalInset />}
        {row}
      </>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0, overflow: 'hidden'},
});

export default RowGroup;
