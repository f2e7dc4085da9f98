import {render, screen, userEvent} from '@testing-library/react-native';
import {App} from '@/app/App';
import type {StaffUser} from '@/shared/api/generated/api.schemas';
import {SESSION_STORAGE_KEY} from '@/shared/session/sessionPersistence';
import {buildStaffUser} from '../dev/fake-api/responses/company';
import {api, services} from './testEnvironment';

/** Renders the whole app with a stored session, and waits for the tabs. */
export async function renderApp(userOverrides: Partial<StaffUser> = {}) {
  const user = buildStaffUser(userOverrides);
  api.setResponse('GET /auth/me', user);
  await services.secureStorage.setItem(
    SESSION_STORAGE_KEY,
    JSON.stringify({token: 'session-token', user}),
  );
  await render(<App services={services} />);
  await screen.findByRole('tab', {name: 'Dispatch'});
}

export async function renderSignedOutApp() {
  await render(<App services={services} />);
  await screen.findByRole('button', {name: 'Sign in'});
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

export async function openTab(name: string) {
  await userEvent.press(await screen.findByRole('tab', {name: new RegExp(`^${name}`)}));
}

export async function openDrawerEntry(name: string) {
  await pressButton('Open menu');
  // The drawer reveals itself to accessibility through an animated prop, which Jest does not apply.
  await userEvent.press(await screen.findByRole('menuitem', {name, includeHiddenElements: true}));
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
