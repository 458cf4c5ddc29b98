import {G, Path} from 'react-native-svg';
import {foxColors} from 'theme/palette';
import Badge from './parts/Badge';
import SceneCard from './SceneCard';

const FOX = {stage: 3, x: 170, y: 62, size: 170};
const SHIELD_PATH =
  'M0 -76Q28 -56 60 -54V0Q60 52 0 78Q-60 52 -60 0V-54Q-28 -56 0 -76Z';
const STATUS_SYMBOLS = {
  notDetermined: 'bell',
  denied: 'alert',
  approved: 'check',
};

/** `status` is an authorization status. */
const ShieldScene = ({status}) => (
  <SceneCard
    fox={{...FOX, mood: status === 'approved' ? 'happy' : 'idle'}}
    glowX={110}>
    <G
      transform="translate(106 122) rotate(-5)"
      opacity={status === 'denied' ? 0.45 : 1}>
      <Path d={SHIELD_PATH} fill={foxColors.greenLight} />
      <Path d="M0 -76Q28 -56 60 -54V0Q60 52 0 78Z" fill={foxColors.green} />
      <Path
        d="M-12 -16H12Q8 -7 0 -2Q-8 -7 -12 -16ZM-18 32Q-15 20 0 14Q15 20 18 32Z"
        fill={foxColors.gold}
      />
      <G
        fill="none"
        stroke={foxColors.cream}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path d={SHIELD_PATH} strokeWidth={7} />
        <Path d="M-26 -33H26M-26 33H26" strokeWidth={7} />
        <Path
          d="M-20 -33Q-20 -10 -5 0Q-20 10 -20 33M20 -33Q20 -10 5 0Q20 10 20 33"
          strokeWidth={4}
        />
      </G>
    </G>
    <Badge symbol={STATUS_SYMBOLS[status]} x={160} y={62} scale={1.3} />
  </SceneCard>
);

export default ShieldScene;
