const listeners = new Set();

export let initial;

export const launcher = {
  items: [],
  launchWith: (id) => void (initial = { id }),
  press: (id) => listeners.forEach((listener) => listener({ id })),
};

export const setItems = async (items) => void (launcher.items = items);

export function addListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
