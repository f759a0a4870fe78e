import { AppState, type AppStateStatus } from 'react-native';

import { createAppStateLifecycle } from '../appStateLifecycle';

const handlers = new Set<(state: AppStateStatus) => void>();

function emitStates(...states: AppStateStatus[]): void {
  states.forEach((state) => handlers.forEach((handler) => handler(state)));
}

beforeEach(() => {
  handlers.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
});

test('reports one change for each move between foreground and background', () => {
  const listener = jest.fn();
  createAppStateLifecycle().addActiveListener(listener);
  emitStates('inactive', 'background', 'active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('does not call a removed listener', () => {
  const listener = jest.fn();
  const removeListener = createAppStateLifecycle().addActiveListener(listener);
  removeListener();
  emitStates('background');

  expect(listener).not.toHaveBeenCalled();
});
