import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { Pager } from '../../components/native/pager';
import { DateField, TimeField } from '../../dev/stand-ins/typed-fields';
import { AppContext } from '../../hooks/app-context';
import { pairForDate } from '../../lib/calendar/count';
import { scenarioFor } from '../../lib/practice/scenarios';
import { createAppStore } from '../../lib/stores/app-store';

let foregroundListeners = new Set();

export function wait(ms = 0) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Renders the real routes over the real stores, on a phone made of stand-ins. */
export async function openApp(phone, initialUrl = '/', controls = {}) {
  foregroundListeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    foregroundListeners.add(listener);
    return { remove: () => foregroundListeners.delete(listener) };
  });

  const app = {
    store: createAppStore(phone),
    services: phone,
    controls: { Pager, DateField, TimeField, ...controls },
  };
  const wrapper = ({ children }) => <AppContext value={app}>{children}</AppContext>;
  renderRouter('./app', { initialUrl, wrapper });
  await wait();
}

export async function restartApp(phone, initialUrl = '/') {
  screen.unmount();
  await openApp(phone, initialUrl);
}

export async function bringToForeground() {
  await act(async () => foregroundListeners.forEach((listener) => listener('active')));
  await wait();
}

export async function flip(phone, switches) {
  await act(async () => phone.switches.setState(switches));
  await wait();
}

export async function tap(name, role = /button|link/) {
  await userEvent.setup().press(screen.getByRole(role, { name }));
  await wait();
}

export function openTab(name) {
  return tap(new RegExp(`^${name}(, tab.*)?$`), /button|tab/);
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

export async function goToDate(day, month, year) {
  await tap('Go to date');
  await type('Day', String(day));
  await type('Month', String(month));
  await type('Year', String(year));
  await tap('Go');
}

export async function ask(question) {
  await type('Your question', question);
  await tap('Send');
}

export function heading(name) {
  return screen.queryByRole('heading', { name });
}

export function choicesOn(date) {
  return scenarioFor(pairForDate(date)).choices;
}
