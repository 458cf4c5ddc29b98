import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 800;
const MAX_REGULAR_SENTENCE_LENGTH = 160;

/** Whether the window is too short for `question` above four rows of choices. */
const useIsCompact = question => {
  const {height, fontScale} = useWindowDimensions();
  const sentenceLength = question.sentence?.length ?? 0;
  return (
    height / fontScale < MIN_REGULAR_HEIGHT ||
    sentenceLength > MAX_REGULAR_SENTENCE_LENGTH
  );
};

export default useIsCompact;
