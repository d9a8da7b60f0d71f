import { useEffect, useMemo, useRef } from 'react';

/** `start()` aborts the previous task and returns a new signal. Unmounting aborts too. */
export function useAbortableTask() {
  const controllerRef = useRef(null);

  const task = useMemo(() => {
    const abort = () => controllerRef.current?.abort();
    return {
      abort,
      start() {
        abort();
        controllerRef.current = new AbortController();
        return controllerRef.current.signal;
      },
    };
  }, []);

  useEffect(() => task.abort, [task]);

  return task;
}
