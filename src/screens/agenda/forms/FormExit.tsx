import {useNavigation} from '@react-navigation/native';
import {type FC, useEffect} from 'react';
import DiscardGuard from '../../../components/form/DiscardGuard';

interface Props {
  isDirty: boolean;
  isSaved: boolean;
}

/** Guards unsaved input, and closes the screen after a save has rendered and lifted the guard. */
const FormExit: FC<Props> = ({isDirty, isSaved}) => {
  const navigation = useNavigation();

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  return <DiscardGuard hasUnsavedInput={isDirty && !isSaved} />;
};

export default FormExit;
