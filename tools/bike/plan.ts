import type { Command } from './command.types';

export const plan: Command = async () => [];
