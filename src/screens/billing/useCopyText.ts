import {useDevice} from '../../context/DeviceContext';
import {showToast} from '../../utils/toast';

export const useCopyText = (
  text: string,
  successMessage: string,
): (() => void) => {
  const {clipboard} = useDevice();
  return () => {
    clipboard.setString(text);
    showToast('success', successMessage);
  };
};
