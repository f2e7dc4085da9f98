import {act, renderHook} from '@testing-library/react-native';
import {useToday} from './useToday';

it('turns over at Sydney midnight', async () => {
  jest.useFakeTimers({now: new Date('2027-01-10T12:59:58Z')});
  const {result} = await renderHook(useToday);
  const dateBeforeMidnight = result.current;

  await act(() => jest.advanceTimersByTime(5000));

  expect([dateBeforeMidnight, result.current]).toEqual(['2027-01-10', '2027-01-11']);
});
