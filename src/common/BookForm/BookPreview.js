import {useEffect, useState} from 'react';
import BookScene from 'common/BookScene/BookScene';
import useIsShortWindow from 'hooks/useIsShortWindow';

// The cover's colour derives from the title, and would flash with each keystroke.
const DEBOUNCE_MS = 500;

/** Draws the cover of a `title` that is being typed. A short window omits it. */
const BookPreview = ({title, coverUrl}) => {
  const isShortWindow = useIsShortWindow();
  const [debouncedTitle, setDebouncedTitle] = useState(title);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedTitle(title), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [title]);

  return isShortWindow ? null : (
    <BookScene title={debouncedTitle} coverUrl={coverUrl} />
  );
};

export default BookPreview;
