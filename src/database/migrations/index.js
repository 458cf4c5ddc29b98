import initialSchema from './001_initialSchema';
import pageFingerprints from './002_pageFingerprints';

/** The migration at index N upgrades PRAGMA user_version N. Only append. */
export default [initialSchema, pageFingerprints];
