import {expect, it, vi} from 'vitest';
import {createBatcher} from './createBatcher.ts';

it('combines the items that arrive during a run', async () => {
  const addItem = createBatcher((items: number[]) => Promise.resolve(items));

  expect(await Promise.all([addItem(1), addItem(2), addItem(3)])).toEqual([[1], [2, 3], [2, 3]]);
});

it('runs the next batch after a failed one', async () => {
  const addItem = createBatcher(
    vi.fn().mockRejectedValueOnce(new Error('Connection lost')).mockResolvedValue('saved'),
  );

  expect(await Promise.allSettled([addItem(1), addItem(2)])).toMatchObject([
    {status: 'rejected'},
    {value: 'saved'},
  ]);
});
