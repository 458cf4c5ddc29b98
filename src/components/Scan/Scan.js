import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import CameraCapture from 'common/CameraCapture/CameraCapture';
import CameraScreen from 'common/CameraCapture/CameraScreen';
import {preloadPageAnalysis} from 'domain/page';
import strings from 'localization/strings';
import {ROUTE_ADD_BOOK, ROUTE_QUESTION, ROUTE_SCAN} from 'navigation/routes';
import {selectCurrentBook} from 'store/books/booksSelectors';
import {
  selectCooldownRemainingSeconds,
  selectIsPageLimitReached,
} from 'store/scan/scanSelectors';
import {scanPage} from 'store/scan/scanThunks';
import BookSelector from './BookSelector';
import Cooldown from './Cooldown';
import PageLimit from './PageLimit';

const REJECTION_ICONS = {
  recognitionFailed: 'image-off-outline',
  tooLittleText: 'text-box-search-outline',
  tooMuchText: 'text-box-multiple-outline',
  tooLittleProse: 'format-list-bulleted',
  duplicatePage: 'book-check-outline',
  cooldownActive: 'timer-sand',
};

const describeRejection = ({code}) => ({
  icon: REJECTION_ICONS[code],
  message: strings.scan.rejectionTips[code],
});

const selectIsCooldownActive = state =>
  selectCooldownRemainingSeconds(state) > 0;

const Scan = ({navigation}) => {
  const dispatch = useDispatch();
  const book = useSelector(selectCurrentBook);
  const isCooldownActive = useSelector(selectIsCooldownActive);
  const isPageLimitReached = useSelector(selectIsPageLimitReached);

  useEffect(() => {
    if (!book) {
      navigation.replace(ROUTE_ADD_BOOK, {nextRoute: ROUTE_SCAN});
    }
  }, [book, navigation]);

  // Loading blocks the JavaScript thread, so it runs while the user frames the page.
  useEffect(
    () =>
      navigation.addListener('transitionEnd', ({data}) => {
        if (!data.closing) {
          preloadPageAnalysis();
        }
      }),
    [navigation],
  );

  const handleCapture = async photoUri => {
    const question = await dispatch(scanPage({photoUri, bookId: book.id}));
    // The user can leave during recognition. A rescan then resumes the question.
    if (navigation.isFocused()) {
      navigation.replace(ROUTE_QUESTION, {question});
    }
  };

  if (!book || isPageLimitReached) {
    return (
      <CameraScreen title={strings.scan.title} onClose={navigation.goBack}>
        {isPageLimitReached ? <PageLimit onDone={navigation.goBack} /> : null}
      </CameraScreen>
    );
  }
  return (
    <CameraCapture
      title={strings.scan.title}
      hint={strings.scan.hint}
      busyMessage={strings.scan.busy}
      overlay={isCooldownActive ? <Cooldown /> : null}
      isShutterDisabled={isCooldownActive}
      describeError={describeRejection}
      onCapture={handleCapture}
      onClose={navigation.goBack}>
      <BookSelector book={book} />
    </CameraCapture>
  );
};

export default Scan;
