import {useState} from 'react';
import {useDraft} from '../../../hooks/useDraft';

export interface SignatureDraft {
  /** The strokes as a PNG data URI, or null while the pad is empty. */
  imageUri: string | null;
  /** True if `imageUri` was drawn before this screen was mounted. */
  isRestored: boolean;
  changeImage(imageUri: string | null): Promise<void>;
}

/** Stores the strokes until they are submitted, so that they outlive an expired AuthSession. */
export const useSignatureDraft = (documentId: string): SignatureDraft => {
  const {storedValue, saveDraft, deleteDraft} = useDraft<string>(
    `signature/${documentId}`,
  );
  const [drawnUri, setDrawnUri] = useState<string | null>();
  const isRestored = drawnUri === undefined && Boolean(storedValue);

  return {
    imageUri: (isRestored ? storedValue : drawnUri) ?? null,
    isRestored,
    changeImage: imageUri => {
      setDrawnUri(imageUri);
      return imageUri ? saveDraft(imageUri) : deleteDraft();
    },
  };
};
