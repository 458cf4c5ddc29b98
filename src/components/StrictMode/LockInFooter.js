import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import Button from 'common/Button/Button';
import {TextCaption} from 'common/Text/Text';
import {requiresPremium} from 'domain/strictMode';
import strings from 'localization/strings';
import {ROUTE_PAYWALL} from 'navigation/routes';
import LockInSheet from './LockInSheet';
import useDurationOption from './useDurationOption';

const getNote = ({dayCount, endTime, isExtension, needsUpgrade}) => {
  if (needsUpgrade) {
    return requiresPremium(dayCount, 0)
      ? strings.strictMode.premiumNote
      : strings.strictMode.freeExtensionNote;
  }
  return isExtension
    ? strings.strictMode.formatNewEnd(endTime)
    : strings.strictMode.irreversibleNote;
};

const LockInFooter = ({dayCount}) => {
  const navigation = useNavigation();
  const option = useDurationOption(dayCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const actionText = option.isExtension
    ? strings.strictMode.extend
    : strings.strictMode.start;

  const handlePress = () => {
    if (option.needsUpgrade) {
      navigation.navigate(ROUTE_PAYWALL, {reason: 'strictMode'});
    } else {
      setIsConfirming(true);
    }
  };

  // The sheet unmounts on closing, or it would fade out showing the next extension.
  return (
    <>
      <Button
        label={actionText.formatLabel(dayCount)}
        icon={option.needsUpgrade ? 'crown' : undefined}
        onPress={handlePress}
      />
      <TextCaption align="center">{getNote(option)}</TextCaption>
      {isConfirming ? (
        <LockInSheet
          option={option}
          actionText={actionText}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
};

export default LockInFooter;
