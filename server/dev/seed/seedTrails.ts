import type {Dependencies} from '../../src/dependencies.ts';

export function seedTrails(_dependencies: Dependencies): Promise<void> {
  return Promise.resolve();
}
