import type {Dependencies} from '../../src/dependencies.ts';

export function seedAddresses(_dependencies: Dependencies): Promise<void> {
  return Promise.resolve();
}
