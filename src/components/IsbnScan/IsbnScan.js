import {useDispatch} from 'react-redux';
import CameraCapture from 'common/CameraCapture/CameraCapture';
import AppError from 'domain/AppError';
import {findIsbn} from 'domain/isbn';
import strings from 'localization/strings';
import {ROUTE_ADD_BOOK} from 'navigation/routes';
import {recognizePhoto} from 'store/scan/scanThunks';

const text = strings.books.isbnScan;

const describeRejection = ({code}) => ({
  icon: 'barcode-off',
  title: code === 'isbnNotFound' ? text.notFoundTitle : undefined,
  message: text.tip,
});

/** Returns to Add Book with `scannedIsbn`. */
const IsbnScan = ({navigation}) => {
  const dispatch = useDispatch();

  const handleCapture = async photoUri => {
    const result = await dispatch(recognizePhoto(photoUri));
    const scannedIsbn = findIsbn(result.text);
    if (!scannedIsbn) {
      throw new AppError(
        'isbnNotFound',
        `No valid ISBN in recognized text of length ${result.text.length}`,
      );
    }
    // The user can leave during recognition.
    if (navigation.isFocused()) {
      navigation.popTo(ROUTE_ADD_BOOK, {scannedIsbn}, {merge: true});
    }
  };

  return (
    <CameraCapture
      title={text.title}
      hint={text.hint}
      busyMessage={text.busy}
      describeError={describeRejection}
      onCapture={handleCapture}
      onClose={navigation.goBack}
    />
  );
};

export default IsbnScan;
