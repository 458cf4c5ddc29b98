import {useEffect, useState} from 'react';
import {Easing} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

const FRAME_INTERVAL_MS = 30;
const FRAME_COUNT = 30;
// Lets the transition to Home finish first.
const DELAY_FRAME_COUNT = 12;

/** Counts from `startValue` to `endValue` once, then follows `endValue`. */
const useCountUp = (startValue, endValue) => {
  const isMotionReduced = useReducedMotion();
  const [frameIndex, setFrameIndex] = useState(-DELAY_FRAME_COUNT);
  const isCounting =
    !isMotionReduced && startValue !== endValue && frameIndex < FRAME_COUNT;

  useEffect(() => {
    if (!isCounting) {
      return undefined;
    }
    const intervalId = setInterval(
      () => setFrameIndex(index => index + 1),
      FRAME_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [isCounting]);

  if (!isCounting) {
    return endValue;
  }
  const progress = Easing.out(Easing.quad)(
    Math.max(0, frameIndex) / FRAME_COUNT,
  );
  return Math.round(startValue + (endValue - startValue) * progress);
};

export default useCountUp;
