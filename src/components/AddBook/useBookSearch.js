import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import useServices from 'hooks/useServices';
import {selectIsOnline} from 'store/app/appSelectors';

export const SEARCH_DEBOUNCE_MS = 350;
// The server counts code points, not grapheme clusters.
const MAX_QUERY_LENGTH = 200;

const getSkippedStatus = ({title = '', isbn}, isOnline) => {
  if (!title && !isbn) {
    return 'idle';
  }
  if ([...title].length > MAX_QUERY_LENGTH) {
    return 'tooLong';
  }
  return isOnline ? null : 'offline';
};

const requestBooks = async (bookLookup, {title, isbn}) => {
  try {
    const books = isbn
      ? [await bookLookup.findByIsbn(isbn)].filter(Boolean)
      : await bookLookup.searchByTitle(title);
    return {status: books.length > 0 ? 'found' : 'notFound', books};
  } catch {
    return {status: 'failed', books: []};
  }
};

/**
 * Looks up the result of parseQuery. `status` is 'idle', 'loading', 'found',
 * 'notFound', 'failed', 'offline' or 'tooLong'. The previous result stays while
 * `isSearching`, so that the layout does not change with every keystroke.
 */
const useBookSearch = ({title, isbn}) => {
  const {bookLookup} = useServices();
  const isOnline = useSelector(selectIsOnline);
  const [result, setResult] = useState(null);
  const [retryCount, setRetryCount] = useState(0);
  const skippedStatus = getSkippedStatus({title, isbn}, isOnline);
  const requestKey = `${retryCount}:${isbn ?? title}`;

  useEffect(() => {
    if (skippedStatus) {
      setResult(null);
      return undefined;
    }
    let isStale = false;
    const timeoutId = setTimeout(async () => {
      const response = await requestBooks(bookLookup, {title, isbn});
      if (!isStale) {
        setResult({...response, requestKey});
      }
    }, SEARCH_DEBOUNCE_MS);
    return () => {
      isStale = true;
      clearTimeout(timeoutId);
    };
  }, [bookLookup, isbn, requestKey, skippedStatus, title]);

  return {
    status: skippedStatus ?? result?.status ?? 'loading',
    books: result?.books ?? [],
    isSearching: !skippedStatus && result?.requestKey !== requestKey,
    retrySearch: () => setRetryCount(retryCount + 1),
  };
};

export default useBookSearch;
