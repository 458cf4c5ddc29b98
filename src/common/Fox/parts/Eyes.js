import {Circle, Ellipse, Path} from 'react-native-svg';
import {foxColors} from 'theme/palette';

const EYELID_PATHS = {
  closed: 'M67 90q9 8 18 0M115 90q9 8 18 0',
  smiling: 'M67 92q9-11 18 0M115 92q9-11 18 0',
};

const Eyes = ({shape}) =>
  shape === 'open' ? (
    <>
      <Ellipse cx={76} cy={89} rx={6} ry={7.5} fill={foxColors.brown} />
      <Ellipse cx={124} cy={89} rx={6} ry={7.5} fill={foxColors.brown} />
      <Circle cx={78} cy={86} r={2.2} fill={foxColors.white} />
      <Circle cx={126} cy={86} r={2.2} fill={foxColors.white} />
    </>
  ) : (
    <Path
      d={EYELID_PATHS[shape]}
      fill="none"
      stroke={foxColors.brown}
      strokeWidth={3.5}
      strokeLinecap="round"
    />
  );

export default Eyes;
