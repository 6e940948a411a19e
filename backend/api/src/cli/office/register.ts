import type { Command } from 'commander';

export function registerOffice(program: Command): void {
  program.command('office');
}
