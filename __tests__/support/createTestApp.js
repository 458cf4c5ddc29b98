import {COOLDOWN_SECONDS} from 'domain/scan';
import {subscribeToNetwork} from 'store/app/appSubscriptions';
import {launchApp, syncWithPhone, syncWithServer} from 'store/app/appThunks';
import {selectCurrentBook} from 'store/books/booksSelectors';
import createStore from 'store/createStore';
import {answerQuestion, scanPage} from 'store/scan/scanThunks';
import seedApp from '../../dev/fixtures/seedApp';
import createTestPhone from './createTestPhone';

/**
 * Runs the real store and SQLite on a test phone, with no screens. `options`
 * are those of createTestPhone and seedApp.
 */
const createTestApp = async (options = {}) => {
  const phone = await createTestPhone(options);
  let store = await seedApp(phone, options);
  let unsubscribe = store.dispatch(subscribeToNetwork());

  const dispatch = action => store.dispatch(action);
  const select = (selector, ...args) => selector(store.getState(), ...args);

  const scanVisiblePage = async () =>
    dispatch(
      scanPage({
        photoUri: await phone.camera.capturePhoto(),
        bookId: select(selectCurrentBook).id,
      }),
    );

  const scanSamplePage = pageIndex => {
    phone.camera.showSamplePage(pageIndex);
    return scanVisiblePage();
  };

  const getCorrectIndex = ({scanId, attemptNumber}) =>
    phone.database.queryRows(
      'SELECT correct_index FROM quiz_attempts WHERE scan_id = ? AND attempt_number = ?',
      [scanId, attemptNumber],
    )[0].correct_index;

  const answerCorrectly = question =>
    dispatch(answerQuestion(question, getCorrectIndex(question)));

  return {
    phone,
    dispatch,
    select,
    scanVisiblePage,
    scanSamplePage,
    answerCorrectly,
    answerIncorrectly: question =>
      dispatch(answerQuestion(question, (getCorrectIndex(question) + 1) % 4)),
    /** Credits a sample page, and advances the time past the cooldown. */
    earnSamplePage: async pageIndex => {
      const question = await scanSamplePage(pageIndex);
      await answerCorrectly(question);
      phone.advanceTime(COOLDOWN_SECONDS);
      return question.scanId;
    },
    /** Runs what the app runs when it returns to the foreground. */
    resumeApp: async () => {
      await dispatch(syncWithPhone());
      await dispatch(syncWithServer());
    },
    killApp: () => unsubscribe(),
    /** Discards all in-memory state, and launches again. */
    restartApp: async (services = phone.services) => {
      unsubscribe();
      store = createStore(services);
      await dispatch(launchApp());
      unsubscribe = dispatch(subscribeToNetwork());
      await dispatch(syncWithServer());
    },
  };
};

export default createTestApp;
