import type { Command } from './command.types';

export const inspect: Command = async () => [];
