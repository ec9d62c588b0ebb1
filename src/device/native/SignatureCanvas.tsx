import {type FC, useImperativeHandle, useRef} from 'react';
import {StyleSheet} from 'react-native';
import SignatureView, {
  type SignatureViewRef,
} from 'react-native-signature-canvas';
import type {SignatureCanvasProps} from '../views';

/** Leaves only the canvas of the library's page, over whatever the screen draws behind it. */
const PAGE_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none;
    box-shadow: none;
    background: none;
  }
  .m-signature-pad--footer { display: none; }
`;

const SignatureCanvas: FC<SignatureCanvasProps> = ({
  ref,
  inkColor,
  onChange,
}) => {
  const signatureView = useRef<SignatureViewRef>(null);

  useImperativeHandle(ref, () => ({
    clearStrokes: () => signatureView.current?.clearSignature(),
  }));

  return (
    <SignatureView
      ref={signatureView}
      imageType="image/png"
      penColor={inkColor}
      minWidth={1}
      maxWidth={2.5}
      minDistance={2}
      // readSignature() answers through onOK.
      onEnd={() => signatureView.current?.readSignature()}
      onOK={onChange}
      webStyle={PAGE_STYLE}
      webviewContainerStyle={styles.webView}
      style={StyleSheet.absoluteFill}
    />
  );
};

const styles = StyleSheet.create({webView: {backgroundColor: 'transparent'}});

export default SignatureCanvas;
