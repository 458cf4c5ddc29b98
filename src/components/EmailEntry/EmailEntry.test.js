import {fireEvent, screen} from '@testing-library/react-native';
import renderApp from '../../../__tests__/support/renderApp';

const getEmailInput = () => screen.getByLabelText('Email address');

const renderEmailEntry = async () => {
  const app = await renderApp({isFreshInstall: true});
  await app.pressButton('Continue with Email');
  const submitEmail = text => {
    fireEvent.changeText(getEmailInput(), text);
    return app.pressButton('Send code');
  };
  return {...app, submitEmail};
};

test('ignores spaces, invisible characters and letter case', async () => {
  const {phone, submitEmail} = await renderEmailEntry();

  await submitEmail(' Maya @Example.COM\u200B ');

  expect(phone.server.requests.at(-1).body).toEqual({
    email: 'maya@example.com',
  });
  expect(screen.getByText('maya@example.com')).toBeVisible();
});

test('sends no request for a blank address', async () => {
  const {phone, submitEmail} = await renderEmailEntry();

  await submitEmail('  ');

  expect(screen.getByText('Enter your email address.')).toBeVisible();
  expect(phone.server.requests).toEqual([]);
});

test('keeps an invalid address beside its error', async () => {
  const {submitEmail} = await renderEmailEntry();

  await submitEmail('maya.example.com');

  expect(screen.getByText(/doesn't look like an email/)).toBeVisible();
  expect(getEmailInput()).toHaveDisplayValue('maya.example.com');
});

test('clears the error when the address is edited', async () => {
  const {submitEmail} = await renderEmailEntry();
  await submitEmail('maya');

  fireEvent.changeText(getEmailInput(), 'maya@');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('asks to connect when the server is unreachable', async () => {
  const {phone, submitEmail} = await renderEmailEntry();
  phone.network.setState({isServerReachable: false});

  await submitEmail('maya@example.com');

  expect(screen.getByText('Connect to sign in')).toBeVisible();
});
