import Icon from 'common/Icon/Icon';
import ListRow from 'common/ListRow/ListRow';
import useOpenUrl from 'hooks/useOpenUrl';

const LinkRow = ({url, ...props}) => {
  const openUrl = useOpenUrl();

  return (
    <ListRow
      {...props}
      role="link"
      tone="neutral"
      right={<Icon name="open-in-new" size={18} color="textMuted" />}
      onPress={() => openUrl(url)}
    />
  );
};

export default LinkRow;
