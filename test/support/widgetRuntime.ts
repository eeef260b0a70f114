import { execFileSync } from 'node:child_process';
import { createContext, runInContext } from 'node:vm';

const FOLDER = `${process.cwd()}/node_modules/expo-widgets/bundle`;
const STUBS = {
  expo: 'expo-stub',
  'expo-modules-core': 'expo-modules-core-stub',
  react: 'react-stub',
  'react/jsx-runtime': 'jsx-runtime-stub',
  'react-native': 'react-native-stub',
};

/** The script that expo-widgets runs inside the iOS extension, with the stubs of its own Metro config. */
export function loadWidgetRuntime() {
  const script = execFileSync('node_modules/.bin/esbuild', [
    `${FOLDER}/index.ts`,
    '--bundle',
    '--jsx=automatic',
    '--tsconfig-raw={}',
    '--log-level=error',
    '--define:__DEV__=false',
    '--external:react*',
    '--external:expo*',
  ]);
  const context = createContext({
    require: (name) => (STUBS[name] ? require(`${FOLDER}/${STUBS[name]}`) : {}),
  });
  runInContext(script.toString(), context);
  return (layout, props, environment) => {
    context.__expoWidgetLayout = runInContext(`(${layout})`, context);
    return JSON.parse(JSON.stringify(context.__expoWidgetRender(props, environment)));
  };
}
