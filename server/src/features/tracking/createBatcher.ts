interface PendingItem<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Runs one batch at a time. Items that arrive during a run form the next batch, so an idle batcher
 * adds no delay. Every item of a batch gets that batch's result.
 */
export function createBatcher<Item, Result>(
  runBatch: (items: Item[]) => Promise<Result>,
): (item: Item) => Promise<Result> {
  const queue: PendingItem<Item, Result>[] = [];
  let isRunning = false;

  async function drainQueue(): Promise<void> {
    isRunning = true;
    while (queue.length > 0) {
      const batch = queue.splice(0);
      try {
        const result = await runBatch(batch.map(({item}) => item));
        batch.forEach(({resolve}) => resolve(result));
      } catch (error) {
        batch.forEach(({reject}) => reject(error));
      }
    }
    isRunning = false;
  }

  return item =>
    new Promise((resolve, reject) => {
      queue.push({item, resolve, reject});
      if (!isRunning) {
        void drainQueue();
      }
    });
}
