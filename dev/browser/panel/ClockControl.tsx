import type {ReactElement} from 'react';
import {
  formatTime,
  getLondonDate,
  getLondonTimestamp,
} from '@/shared/lib/londonTime';

/** Moves the fake clock to another date. Clearing the input returns to the real date. */
export function ClockControl(): ReactElement {
  function setClockDate(date: string): void {
    const now = Date.now();
    platebookDev.setConditions({
      clockOffsetMs:
        date === '' ? 0 : getLondonTimestamp(date, formatTime(now)) - now,
    });
  }

  return (
    <label>
      Clock
      <input
        type="date"
        defaultValue={getLondonDate(platebookDev.runtime.services.clock.now())}
        onChange={event => setClockDate(event.target.value)}
      />
    </label>
  );
}
