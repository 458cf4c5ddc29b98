import getErrorMessage from 'localization/getErrorMessage';
import showToast from './showToast';

const showErrorToast = error =>
  showToast({type: 'error', message: getErrorMessage(error)});

export default showErrorToast;
