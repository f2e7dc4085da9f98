import type {Dependencies} from '../../src/dependencies.ts';

export function seedConversations(_dependencies: Dependencies): Promise<void> {
  return Promise.resolve();
}
