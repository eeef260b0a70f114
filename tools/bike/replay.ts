import type { Command } from './command.types';

export const replay: Command = async () => [];
