import {useNavigation} from '@react-navigation/native';
import {Keyboard} from 'react-native';
import BookRowsSkeleton from 'common/BookRowsSkeleton/BookRowsSkeleton';
import BookScene from 'common/BookScene/BookScene';
import ListRow from 'common/ListRow/ListRow';
import ListSection from 'common/ListSection/ListSection';
import strings from 'localization/strings';
import {ROUTE_ISBN_SCAN} from 'navigation/routes';
import SearchResults from './SearchResults';

const text = strings.books.search;

/** The results of `search`, from useBookSearch, and the other ways to add a book. */
const SearchContent = ({search, onChoose, onEnterManually}) => {
  const navigation = useNavigation();

  const openIsbnScan = () => {
    Keyboard.dismiss();
    navigation.navigate(ROUTE_ISBN_SCAN);
  };

  return (
    <>
      {search.status === 'loading' ? <BookRowsSkeleton /> : null}
      {search.status === 'found' ? (
        <SearchResults books={search.books} onChoose={onChoose} />
      ) : null}
      <ListSection>
        <ListRow
          icon="barcode-scan"
          title={text.scanIsbn}
          subtitle={text.scanIsbnHint}
          onPress={openIsbnScan}
        />
        <ListRow
          icon="pencil-outline"
          tone="warning"
          title={text.enterManually}
          subtitle={text.enterManuallyHint}
          onPress={onEnterManually}
        />
      </ListSection>
      {search.status === 'idle' ? <BookScene /> : null}
    </>
  );
};

export default SearchContent;
