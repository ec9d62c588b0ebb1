import {type FC, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDocument} from '../../../api/documentQueries';
import FormFallback from '../../../components/form/FormFallback';
import Header from '../../../components/layout/Header';
import type {ScreenProps} from '../../../types/navigation';
import SignatureForm from './SignatureForm';

const SignaturePadScreen: FC<ScreenProps<'SignaturePad'>> = ({
  navigation,
  route,
}) => {
  const {t} = useTranslation();
  const query = useDocument(route.params.documentId);
  const header = <Header title={t('documents.pad.title')} />;

  // On iOS, a stroke to the right would otherwise start the back swipe.
  useEffect(() => navigation.setOptions({gestureEnabled: false}), [navigation]);

  if (!query.data) {
    return <FormFallback header={header} query={query} />;
  }
  return (
    <SignatureForm
      document={query.data}
      header={header}
      onSigned={() => navigation.replace('SignatureConfirmation', route.params)}
    />
  );
};

export default SignaturePadScreen;
