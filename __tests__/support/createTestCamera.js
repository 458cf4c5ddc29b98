import {useEffect, useImperativeHandle} from 'react';
import {View} from 'react-native';
import {createRecognitionResult} from '../../dev/camera/createRecognitionResult';
import {SAMPLE_PAGES} from '../../dev/camera/samplePages';

/** A camera whose photos hold a recognition result, so tests need no OCR. */
const createTestCamera = () => {
  const photos = new Map();
  let photoCount = 0;
  let visibleResult = createRecognitionResult(SAMPLE_PAGES[0]);

  const capturePhoto = async () => {
    const photoUri = `photo-${++photoCount}`;
    photos.set(photoUri, visibleResult);
    return photoUri;
  };

  const CameraView = ({ref, isActive, onReady, style}) => {
    useImperativeHandle(ref, () => ({capturePhoto}));
    useEffect(() => {
      onReady();
    }, [onReady]);
    return isActive ? <View testID="active-camera" style={style} /> : null;
  };

  return {
    createCamera: ({permissions}) => ({
      CameraView,
      getPermissionStatus: async () => permissions.getStatus('camera'),
      requestPermission: () => permissions.requestPermission('camera'),
      deletePhoto: async photoUri => photos.delete(photoUri),

      capturePhoto,
      getStoredPhotoCount: () => photos.size,
      showSamplePage: pageIndex => {
        visibleResult = createRecognitionResult(SAMPLE_PAGES[pageIndex]);
      },
      showText: text => {
        visibleResult = createRecognitionResult({
          ...SAMPLE_PAGES[0],
          paragraphs: [text],
        });
      },
      showUnreadableImage: () => {
        visibleResult = null;
      },
    }),
    textRecognizer: {
      recognizeText: async photoUri => {
        if (!photos.get(photoUri)) {
          throw new Error(`Cannot decode photoUri ${photoUri}`);
        }
        return photos.get(photoUri);
      },
    },
  };
};

export default createTestCamera;
