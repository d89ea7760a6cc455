import { useState } from 'react';

import { CalendarFileError } from '../../../domain/icalendar';
import type { Job } from '../../../domain/progress';
import { useServices } from '../../../services';
import { BackupError } from '../../../storage/backup';
import { type FileProblem, MAX_FILE_BYTES } from './file-problems';
import { useJobRunner } from './use-job-runner';

type ReaderState<Content> =
  | { status: 'idle' | 'busy' }
  | { status: 'failed'; problem: FileProblem }
  | { status: 'ready'; fileName: string; content: Content };

interface FileReader<Content> {
  state: ReaderState<Content>;
  /** Null until a file is being parsed. */
  progress: number | null;
  chooseFile: () => void;
  cancelParsing: () => void;
}

/** Lets the user pick a file, and parses it without blocking the screen. */
export function useFileReader<Content>(
  parseText: (text: string) => Job<Content>,
): FileReader<Content> {
  const { files, logger } = useServices();
  const { progress, startJob, cancelJob } = useJobRunner();
  const [state, setState] = useState<ReaderState<Content>>({ status: 'idle' });

  async function readFile(): Promise<ReaderState<Content>> {
    const result = await files.pickTextFile(MAX_FILE_BYTES);
    if (result.status === 'canceled') {
      return { status: 'idle' };
    }
    if (result.status === 'tooLarge') {
      return { status: 'failed', problem: 'tooLarge' };
    }
    const content = await startJob(parseText(result.file.text));
    return content === null
      ? { status: 'idle' }
      : { status: 'ready', fileName: result.file.name, content };
  }

  function reportFailure(error: unknown): void {
    logger.logError('Reading the picked file failed', error);
    const isRefused = error instanceof CalendarFileError || error instanceof BackupError;
    setState({ status: 'failed', problem: isRefused ? error.problem : 'unreadable' });
  }

  function chooseFile(): void {
    setState({ status: 'busy' });
    readFile().then(setState, reportFailure);
  }

  return { state, progress, chooseFile, cancelParsing: cancelJob };
}
