import {screen} from '@testing-library/react-native';
import {openDrawerEntry, pressButton, renderApp} from '../../../test/renderApp';
import {api} from '../../../test/testEnvironment';

it('shows a newly issued key', async () => {
  api.setResponse('POST /website-key', {token: 'new-website-key'});
  await renderApp();
  await openDrawerEntry('Company details');

  await pressButton('Issue key');

  expect(await screen.findByText('new-website-key')).toBeOnTheScreen();
});

it('asks before replacing a key', async () => {
  api.setResponse('GET /website-key', {issuedAt: '2027-01-12T00:00:00.000Z'});
  await renderApp();
  await openDrawerEntry('Company details');

  await pressButton('Replace key');

  expect(await screen.findByText('Replace the website key?')).toBeOnTheScreen();
  expect(api.getRequests('POST /website-key')).toEqual([]);
});
