import CharacterCount from 'common/CharacterCount/CharacterCount';
import TextField from 'common/TextField/TextField';
import {MAX_COMPANION_NAME_LENGTH} from 'domain/companion';
import getErrorMessage from 'localization/getErrorMessage';
import strings from 'localization/strings';

/** `error` is a rejection of saveCompanionName. Other props go to TextField. */
const CompanionNameField = ({value, error, ...props}) => (
  <TextField
    label={strings.onboarding.name.label}
    value={value}
    error={error && getErrorMessage(error)}
    autoCapitalize="words"
    autoComplete="off"
    autoCorrect={false}
    enterKeyHint="done"
    right={<CharacterCount text={value} maxCount={MAX_COMPANION_NAME_LENGTH} />}
    {...props}
  />
);

export default CompanionNameField;
