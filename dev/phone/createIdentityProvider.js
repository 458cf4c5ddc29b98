import {v4 as createUuid} from 'uuid';
import AppError from 'domain/AppError';

/** Issues test tokens. `outcome` is 'success', 'cancelled' or 'failed'. */
const createIdentityProvider = ({createStore}) => {
  const store = createStore('identity', {outcome: 'success', subject: null});

  const requestCredential = async provider => {
    const {outcome} = store.getState();
    if (outcome === 'failed') {
      throw new AppError('providerFailed', `provider ${provider} failed`);
    }
    if (outcome === 'cancelled') {
      return null;
    }
    const subject = store.getState().subject ?? createUuid();
    store.setState({subject});
    return provider === 'apple'
      ? {identityToken: subject, nonce: 'nonce', authorizationCode: 'code'}
      : {identityToken: subject};
  };

  return {...store, service: {requestCredential}};
};

export default createIdentityProvider;
