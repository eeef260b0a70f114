import { parseArgs } from 'node:util';

import sirv from 'sirv';

import { exportWeb } from './export';
import { listen } from './listen';

const { values } = parseArgs({
  options: { local: { type: 'boolean' }, 'export-only': { type: 'boolean' } },
});
const folder = values.local ? 'dist/local' : 'dist/web';

exportWeb(folder, values.local ? { EXPO_PUBLIC_LOCAL_SERVICES: '1' } : {});
if (!values['export-only']) {
  void listen(sirv(folder, { dev: true }), Number(process.env.PORT ?? 8081)).then(({ port }) =>
    console.log(`Bike Turn By Turn is at http://localhost:${port}`),
  );
}
