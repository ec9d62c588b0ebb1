import {type FC, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../context/DeviceContext';
import type {PickedImage} from '../../device/files';
import {showToast} from '../../utils/toast';
import Button from '../Button';
import ActionSheet from '../sheets/ActionSheet';
import BottomSheet from '../sheets/BottomSheet';

type Source = 'camera' | 'library';

interface Props {
  isOpen: boolean;
  onClose(): void;
  onPick(images: PickedImage[]): void;
}

/** Offers the camera and the library, and explains a denied permission. */
const PhotoSourceSheet: FC<Props> = ({isOpen, onClose, onPick}) => {
  const {t} = useTranslation();
  const {imagePicker, permissions} = useDevice();
  const [deniedSource, setDeniedSource] = useState<Source | null>(null);
  const alternativeSource = deniedSource === 'camera' ? 'library' : 'camera';

  const pickImages = async (source: Source): Promise<void> => {
    setDeniedSource(null);
    const result = await imagePicker.pickImages(source);
    if (result.status === 'picked') {
      onPick(result.images);
    } else if (result.status === 'denied') {
      setDeniedSource(source);
    } else if (result.status === 'failed') {
      showToast('error', t('photos.pickFailed'));
    }
  };

  const openSettings = (): Promise<void> => {
    setDeniedSource(null);
    return permissions.openSettings();
  };

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('photos.add')}
        actions={[
          {
            icon: 'camera-outline',
            label: t('photos.source.camera.action'),
            onPress: () => pickImages('camera'),
          },
          {
            icon: 'image-multiple-outline',
            label: t('photos.source.library.action'),
            onPress: () => pickImages('library'),
          },
        ]}
      />
      {deniedSource && (
        <BottomSheet
          isOpen
          onClose={() => setDeniedSource(null)}
          title={t(`photos.source.${deniedSource}.deniedTitle`)}
          subtitle={t(`photos.source.${deniedSource}.deniedMessage`)}
          footer={
            <>
              <Button label={t('common.openSettings')} onPress={openSettings} />
              <Button
                variant="tonal"
                label={t(`photos.source.${alternativeSource}.action`)}
                onPress={() => pickImages(alternativeSource)}
              />
            </>
          }
        />
      )}
    </>
  );
};

export default PhotoSourceSheet;
