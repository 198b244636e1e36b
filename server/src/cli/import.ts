import { importFile, type ImportKind } from '../features/imports/importFile';
import { members } from '../features/imports/members';
import { questions } from '../features/imports/questions';
import { syllabus } from '../features/imports/syllabus';
import { OperatorError } from '../operatorError';
import { workOnFile } from './fileWork';
import { withSchool } from './withServices';

const KINDS = new Map<string, ImportKind<unknown>>([
  ['questions', questions],
  ['syllabus', syllabus],
  ['members', members],
]);

export async function runImport(
  name: string,
  file: string,
  { dryRun = false }: { dryRun?: boolean },
): Promise<void> {
  const kind = KINDS.get(name);
  if (!kind) {
    throw new OperatorError(
      `Cannot import "${name}". Choose one of: ${[...KINDS.keys()].join(', ')}.`,
    );
  }
  await workOnFile(file, async onProgress => {
    const { added, updated, unchanged, notes } = await withSchool(services =>
      importFile(services, kind, file, { dryRun, onProgress }),
    );
    const counts = `${added} added, ${updated} updated, ${unchanged} unchanged`;
    console.log(
      [
        `${dryRun ? 'Would import' : 'Imported'} ${name}: ${counts}.`,
        ...notes,
        ...(dryRun ? ['This was a dry run. Nothing was changed.'] : []),
      ].join('\n'),
    );
  });
}
