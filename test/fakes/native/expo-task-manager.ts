const tasks = new Map();

export const defineTask = (name, executor) => void tasks.set(name, executor);

/** For the location fake: resolves to false if no such task is defined. */
export async function runTask(name, body) {
  if (!tasks.has(name)) return false;
  await tasks.get(name)({ data: null, error: null, executionInfo: { taskName: name }, ...body });
  return true;
}
