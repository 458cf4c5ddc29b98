import {parseIsbn} from 'domain/isbn';
import {normalizeText} from 'domain/text';

/** Returns one of `{isbn}`, `{errorCode}` for a mistyped ISBN, and `{title}`. */
const parseQuery = text => parseIsbn(text) ?? {title: normalizeText(text)};

export default parseQuery;
