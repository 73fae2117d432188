import {useQuery} from '@tanstack/react-query';
import {useServices} from '@/shared/services/services';
import {MINUTE_MS} from './duration';
import {getLondonDate} from './londonTime';
import type {PlainDate} from './plainDate';

/** Re-renders only when the selected value changes. Refreshes each minute and on foregrounding. */
export function useClockValue<Value>(
  selectValue: (now: number) => Value,
): Value {
  const {clock} = useServices();
  const {data} = useQuery({
    queryKey: ['clock'],
    queryFn: () => clock.now(),
    initialData: () => clock.now(),
    select: selectValue,
    refetchInterval: MINUTE_MS,
    refetchOnWindowFocus: 'always',
  });
  return data as Value;
}

/** The current time for display. Code that stores a time calls `clock.now()`. */
export function useNow(): number {
  return useClockValue(now => now);
}

export function useToday(): PlainDate {
  return useClockValue(getLondonDate);
}
