import {act, screen, waitFor} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../../../test/renderApp';
import {requestConfirmation} from './confirmationStore';

async function openConfirmation() {
  const onAnswer = jest.fn();
  await act(() => {
    void requestConfirmation({
      title: 'Delete?',
      message: 'It cannot be undone.',
      confirmLabel: 'Delete',
    }).then(onAnswer);
  });
  return onAnswer;
}

it.each([
  ['Delete', true],
  ['Cancel', false],
])('answers %s with %s', async (buttonName, expectedAnswer) => {
  await renderApp();
  const onAnswer = await openConfirmation();

  await pressButton(buttonName);

  expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
});

it('opens again after it has closed', async () => {
  await renderApp();
  await openConfirmation();
  await pressButton('Cancel');
  await waitFor(() => expect(screen.queryByText('Delete?')).toBeNull());

  await openConfirmation();

  expect(await screen.findByText('Delete?')).toBeOnTheScreen();
});
