import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  useSyncExternalStore,
} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import createStateStore from '../phone/createStateStore';
import {EXTRA_SAMPLES} from './extraSamples';
import {SAMPLE_PAGES} from './samplePages';
import {PAPER_COLOR, typesetSample} from './typesetSample';

const SAMPLES = [...SAMPLE_PAGES, ...EXTRA_SAMPLES];

const loadImageBlob = async ({samplePageId, photoFile}) =>
  photoFile ?? typesetSample(SAMPLES.find(({id}) => id === samplePageId));

const useImageUri = (selection, onError) => {
  const [imageUri, setImageUri] = useState(null);
  const reportError = useEffectEvent(error => onError(error));

  useEffect(() => {
    let isCurrent = true;
    let objectUrl;
    loadImageBlob(selection).then(
      blob => {
        if (isCurrent) {
          objectUrl = URL.createObjectURL(blob);
          setImageUri(objectUrl);
        }
      },
      error => reportError(error),
    );
    return () => {
      isCurrent = false;
      URL.revokeObjectURL(objectUrl);
    };
  }, [selection]);

  return imageUri;
};

/** Creates the `camera` stand-in, which shows a sample or an uploaded photo. */
export const createCamera = ({permissions}) => {
  const {getState, setState, subscribe} = createStateStore({
    samplePageId: SAMPLE_PAGES[0].id,
    photoFile: null,
  });

  const capturePhoto = async () =>
    URL.createObjectURL(await loadImageBlob(getState()));

  const CameraView = ({ref, isActive, isTorchOn, onReady, onError, style}) => {
    const uri = useImageUri(useSyncExternalStore(subscribe, getState), onError);
    useImperativeHandle(ref, () => ({capturePhoto}));

    return (
      <View style={style}>
        {isActive && uri && (
          <Image
            source={{uri}}
            resizeMode="contain"
            onLoad={onReady}
            style={[styles.image, isTorchOn && styles.torch]}
          />
        )}
      </View>
    );
  };

  return {
    CameraView,
    getPermissionStatus: async () => permissions.getStatus('camera'),
    requestPermission: () => permissions.requestPermission('camera'),
    deletePhoto: async photoUri => URL.revokeObjectURL(photoUri),

    getState,
    subscribe,
    selectSamplePage: samplePageId => setState({samplePageId, photoFile: null}),
    selectPhoto: photoFile => setState({samplePageId: null, photoFile}),
  };
};

const styles = StyleSheet.create({
  image: {flex: 1, backgroundColor: PAPER_COLOR},
  torch: {filter: 'brightness(1.12)'},
});
