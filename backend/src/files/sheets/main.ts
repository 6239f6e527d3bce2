// The sheet process: it reads or writes one spreadsheet for the server, and ends.
import { sheetsOf } from './cells';
import { Refusal, type SheetJob, type SheetOutcome } from './jobs';
import { openWorkbook } from './open';
import { workbookOf } from './write';

async function outcomeOf(job: SheetJob): Promise<SheetOutcome<unknown>> {
  if ('write' in job) return { done: workbookOf(job.write) };
  try {
    const bytes = Buffer.from(job.read, 'base64');
    const book = await openWorkbook(bytes, job.password, job.limits);
    return { done: sheetsOf(book, job.limits) };
  } catch (error) {
    return error instanceof Refusal
      ? { refused: error.code, line: error.line }
      : { refused: 'not_a_spreadsheet' };
  }
}

process.on('message', async (job: SheetJob) =>
  process.send?.(await outcomeOf(job)),
);
