import type { Service } from './service.types';

export const photon: Service = () => ({ status: 501, body: '' });
