import type { Service } from './service.types';

export const brouter: Service = () => ({ status: 501, body: '' });
