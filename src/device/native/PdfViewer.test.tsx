import {fireEvent, render, screen} from '@testing-library/react-native';
import PdfViewer from './PdfViewer';

jest.mock('react-native-blob-util', () => ({
  fs: {dirs: {CacheDir: '/cache'}, unlink: jest.fn()},
}));

const onError = jest.fn();

const getNativeView = () => screen.UNSAFE_getByType('RNPDFPdfView');

beforeEach(() => {
  render(<PdfViewer uri="file:///App%20Data/receipt.pdf" onError={onError} />);
});

it('opens the decoded path of a file URI', () => {
  expect(getNativeView().props.path).toBe('/App Data/receipt.pdf');
});

it('reports a file that cannot be read', () => {
  fireEvent(getNativeView(), 'change', {
    nativeEvent: {message: 'error|Load pdf failed'},
  });

  expect(onError).toHaveBeenCalledTimes(1);
});
