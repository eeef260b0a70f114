import type { Service } from './service.types';

export const overpass: Service = () => ({ status: 501, body: '' });
