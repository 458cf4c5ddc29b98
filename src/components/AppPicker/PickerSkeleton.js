import {View} from 'react-native';
import ListSection from 'common/ListSection/ListSection';
import Skeleton from 'common/Skeleton/Skeleton';
import strings from 'localization/strings';
import {radius, sizes} from 'theme/metrics';
import PickerScreen from './PickerScreen';
import useStyles, {APP_ICON_SIZE} from './styles';

const LABEL_WIDTHS = ['30%', '45%', '35%', '55%', '40%', '50%', '32%', '48%'];

const PickerSkeleton = () => {
  const styles = useStyles();

  return (
    <PickerScreen
      isScrollable={false}
      footer={<Skeleton height={sizes.control} borderRadius={radius.pill} />}>
      <View
        accessible
        role="progressbar"
        aria-label={strings.common.loading}
        style={styles.skeleton}>
        <Skeleton width={84} height={13} />
        <Skeleton height={sizes.control} borderRadius={radius.lg} />
        <ListSection>
          {LABEL_WIDTHS.map(width => (
            <View key={width} style={styles.skeletonRow}>
              <Skeleton
                width={APP_ICON_SIZE}
                height={APP_ICON_SIZE}
                borderRadius={radius.md}
              />
              <Skeleton width={width} />
            </View>
          ))}
        </ListSection>
      </View>
    </PickerScreen>
  );
};

export default PickerSkeleton;
