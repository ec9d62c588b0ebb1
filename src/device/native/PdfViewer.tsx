import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewerProps} from '../views';

const PdfViewer: FC<PdfViewerProps> = ({uri, onError}) => (
  <Pdf
    source={{uri}}
    trustAllCerts={false}
    onError={() => onError()}
    style={styles.viewer}
  />
);

const styles = StyleSheet.create({
  viewer: {flex: 1, backgroundColor: 'transparent'},
});

export default PdfViewer;
