import Banner from 'common/Banner/Banner';
import useOpenSettings from 'hooks/useOpenSettings';
import strings from 'localization/strings';

const text = strings.onboarding.vendorAdvice;

// Brands that ship the same system share its advice.
const ADVICE_BY_MANUFACTURER = {
  xiaomi: text.xiaomi,
  redmi: text.xiaomi,
  poco: text.xiaomi,
  samsung: text.samsung,
  huawei: text.huawei,
  honor: text.huawei,
  oppo: text.oppo,
  oneplus: text.oppo,
  realme: text.oppo,
  vivo: text.vivo,
};

/** Names the vendor's own background restrictions, whose state no API reports. */
const VendorAdvice = ({manufacturer}) => {
  const openSettings = useOpenSettings();
  const advice = ADVICE_BY_MANUFACTURER[manufacturer];

  return advice ? (
    <Banner
      icon="cellphone-cog"
      title={text.title}
      message={advice}
      actionLabel={strings.common.openSettings}
      onAction={openSettings}
    />
  ) : null;
};

export default VendorAdvice;
