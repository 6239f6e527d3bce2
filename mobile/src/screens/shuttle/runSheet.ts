import type { Rider, Run, RunDay } from '@hoopbell/domain';
import type { Recorder } from './useRun';

/** The sheet that is open over a run. */
export type RunSheet =
  | { kind: 'start' | 'finish' | 'board'; childId?: undefined }
  | { kind: 'rider' | 'handOver' | 'return' | 'call'; childId: string };

export interface RunControls {
  record: Recorder;
  onOpen(sheet: RunSheet | undefined): void;
}

export interface RunSheetProps extends RunControls {
  run: Run;
  day: RunDay | undefined;
  onClose(): void;
  /** Records a tap, and closes the sheet. */
  conclude: Recorder;
}

export type RiderSheetProps = RunSheetProps & { rider: Rider };
