import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import type {DocumentRead} from '../../../api/generated/api.schemas';
import {
  getGetDocumentQueryKey,
  releaseDocument,
  signDocument,
} from '../../../api/generated/documents';
import {useDevice} from '../../../context/DeviceContext';
import type {LocationFailure, Position} from '../../../device/location';
import {useRequestPosition} from '../../../hooks/useRequestPosition';
import {useWrite} from '../../../hooks/useWrite';
import {showToast} from '../../../utils/toast';
import type {SignatureDraft} from './useSignatureDraft';

interface Signing {
  /** Gets the position if `sharesLocation` is set, then signs. A draft is also released. */
  submitSignature(sharesLocation: boolean): Promise<void>;
  isPending: boolean;
  locationFailure: LocationFailure | undefined;
  dismissLocationFailure(): void;
}

interface SignatureInput {
  imageUri: string;
  position: Position | undefined;
}

export const useSigning = (
  document: DocumentRead,
  draft: SignatureDraft,
  onSigned: () => void,
): Signing => {
  const navigation = useNavigation();
  const {files} = useDevice();
  const queryClient = useQueryClient();
  const requestPosition = useRequestPosition();
  const [isLocating, setIsLocating] = useState(false);
  const [locationFailure, setLocationFailure] = useState<LocationFailure>();

  // Both requests are idempotent, so a retry completes whichever one failed.
  const uploadSignature = async ({
    imageUri,
    position,
  }: SignatureInput): Promise<DocumentRead> => {
    const signedDocument = await signDocument(document.id, {
      image: await files.createUploadPart(imageUri, 'image/png'),
      time: new Date().toISOString(),
      lat: position?.lat,
      lng: position?.lng,
      accuracy: position?.accuracyM,
    });
    return signedDocument.canRelease
      ? releaseDocument(document.id)
      : signedDocument;
  };

  const abandonSigning = (message: string): void => {
    showToast('error', message);
    draft.changeImage(null);
    navigation.goBack();
  };

  const upload = useWrite(
    {mutateAsync: uploadSignature},
    {
      onSuccess: signedDocument => {
        queryClient.setQueryData(
          getGetDocumentQueryKey(document.id),
          signedDocument,
        );
        onSigned();
        return draft.changeImage(null);
      },
      onRejection: {
        document_not_signable: abandonSigning,
        not_found: abandonSigning,
      },
    },
  );

  const submitSignature = async (sharesLocation: boolean): Promise<void> => {
    setLocationFailure(undefined);
    setIsLocating(true);
    const result = sharesLocation ? await requestPosition() : undefined;
    setIsLocating(false);
    if (result?.failure) {
      setLocationFailure(result.failure);
    } else if (draft.imageUri) {
      await upload.submit({
        imageUri: draft.imageUri,
        position: result?.position,
      });
    }
  };

  return {
    submitSignature,
    isPending: isLocating || upload.isPending,
    locationFailure,
    dismissLocationFailure: () => setLocationFailure(undefined),
  };
};
