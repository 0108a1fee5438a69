import type { Clock } from "@/system/clock";

export interface SimulatedClock extends Clock {
  /** Moves time forward and runs the callbacks that fall due, in order. */
  advance(durationMs: number): void;
}

interface Timer {
  dueAt: number;
  callback: () => void;
}

export function createSimulatedClock(startTime: number): SimulatedClock {
  let currentTime = startTime;
  const timers = new Set<Timer>();

  function findNextTimer(endTime: number): Timer | undefined {
    return [...timers].filter((timer) => timer.dueAt <= endTime).sort((a, b) => a.dueAt - b.dueAt)[0];
  }

  return {
    now: () => currentTime,
    schedule(callback, delayMs) {
      const timer = { dueAt: currentTime + Math.max(0, delayMs), callback };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },
    advance(durationMs) {
      const endTime = currentTime + durationMs;
      for (let timer = findNextTimer(endTime); timer; timer = findNextTimer(endTime)) {
        timers.delete(timer);
        currentTime = timer.dueAt;
        timer.callback();
      }
      currentTime = endTime;
    },
  };
}
