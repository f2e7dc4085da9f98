import {render, screen} from '@testing-library/react-native';
import {renderApp} from '../../test/renderApp';
import {services} from '../../test/testEnvironment';
import {ErrorBoundary} from './ErrorBoundary';

const renderError = new Error('Render failed');

function FailingScreen(): never {
  throw renderError;
}

afterEach(() => jest.restoreAllMocks());

it('reports a render error and offers a restart', async () => {
  jest.spyOn(console, 'error').mockImplementation();

  await render(
    <ErrorBoundary crashReporter={services.crashReporter}>
      <FailingScreen />
    </ErrorBoundary>,
  );

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(renderError);
  expect(screen.getByRole('button', {name: 'Restart'})).toBeOnTheScreen();
});

it('identifies the user to the crash reporter by staff id alone', async () => {
  await renderApp({id: 'staff-7'});

  expect(services.crashReporter.setStaffId).toHaveBeenLastCalledWith('staff-7');
});
