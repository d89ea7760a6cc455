import { useEffect, useRef, useState } from 'react';

import type { Job } from '../../../domain/progress';
import { runJob } from './run-job';

interface JobRunner {
  /** From 0 to 1, or null while no job runs. */
  progress: number | null;
  /** Resolves to null if the job is canceled. */
  startJob: <Result>(job: Job<Result>) => Promise<Result | null>;
  cancelJob: () => void;
}

/** Runs one job at a time, and cancels it when the component unmounts. */
export function useJobRunner(): JobRunner {
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelJob(): void {
    controllerRef.current?.abort();
  }

  function startJob<Result>(job: Job<Result>): Promise<Result | null> {
    cancelJob();
    controllerRef.current = new AbortController();
    return runJob(job, controllerRef.current.signal, setProgress).finally(() => setProgress(null));
  }

  return { progress, startJob, cancelJob };
}
