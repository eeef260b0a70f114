import { AppState } from 'react-native';

const listeners = new Set();

// React Native's own mock has neither a state nor events.
AppState.currentState = 'active';
AppState.addEventListener = (type, listener) => {
  const entry = { type, listener };
  listeners.add(entry);
  return { remove: () => listeners.delete(entry) };
};

export function setAppState(state) {
  AppState.currentState = state;
  [...listeners].forEach(({ type, listener }) => type === 'change' && listener(state));
}
