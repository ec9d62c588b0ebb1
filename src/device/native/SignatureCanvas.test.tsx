import {render} from '@testing-library/react-native';
import {createRef} from 'react';
import {WebView} from 'react-native-webview';
import SignatureCanvas from './SignatureCanvas';

jest.mock('react-native-webview', () => ({WebView: jest.fn()}));

const injectJavaScript = jest.fn();
const onChange = jest.fn();
const canvas = createRef();

const postPageMessage = data =>
  WebView.mock.lastCall[0].onMessage({nativeEvent: {data}});

beforeEach(() => {
  jest.clearAllMocks();
  render(<SignatureCanvas ref={canvas} inkColor="black" onChange={onChange} />);
  WebView.mock.lastCall[0].ref.current = {injectJavaScript};
});

it('reports the image after each stroke', () => {
  injectJavaScript.mockImplementationOnce(() =>
    postPageMessage('data:image/png;base64,AAAA'),
  );

  postPageMessage('END');

  expect(injectJavaScript).toHaveBeenCalledWith('readSignature();true;');
  expect(onChange).toHaveBeenCalledWith('data:image/png;base64,AAAA');
});

it("clears the page's strokes", () => {
  canvas.current.clearStrokes();

  expect(injectJavaScript).toHaveBeenCalledWith('clearSignature();true;');
});
