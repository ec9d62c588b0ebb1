import type {FeatureScreens} from '../../types/navigation';
import AddPhotosScreen from './AddPhotosScreen';
import MyPhotosScreen from './MyPhotosScreen';
import PhotoComparisonScreen from './PhotoComparisonScreen';
import PhotoViewerScreen from './PhotoViewerScreen';

const viewerScreens = {
  PhotoViewer: PhotoViewerScreen,
  PhotoComparison: PhotoComparisonScreen,
};

export const photosScreens: FeatureScreens = {
  patient: {...viewerScreens, MyPhotos: MyPhotosScreen},
  staff: {...viewerScreens, AddPhotos: AddPhotosScreen},
};
