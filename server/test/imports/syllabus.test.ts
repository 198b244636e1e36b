import { expect, test } from 'vitest';
import { importFile } from '../../src/features/imports/importFile';
import { syllabus } from '../../src/features/imports/syllabus';
import { listExercises } from '../../src/features/training/exercises';
import { onBothEngines } from '../support/engines';
import { csv, formatted, workbook } from './files';

const HEADER = 'phase,code,title,minutes,milestone';

onBothEngines('importing a syllabus', open => {
  async function setUp() {
    const { services } = await open();
    return {
      load: file => importFile(services, syllabus, file),
      stored: async () => listExercises(await services.view()),
    };
  }

  test('again updates by code, so progress stays with its exercise', async () => {
    const { load, stored } = await setUp();
    await load(csv(HEADER, 'Basics,1,Taxiing,30,', 'Basics,2,Solo,0:45,TAK'));
    const [taxiing, solo] = await stored();
    expect(solo).toMatchObject({ requiredMinutes: 45, isMilestone: true });

    expect(
      await load(
        csv(
          HEADER,
          'Basics,1,Taxiing,40,no',
          'Basics,2,Solo,45,x',
          'Nav,3,Map,90',
        ),
      ),
    ).toMatchObject({ added: 1, updated: 1, unchanged: 1 });
    expect(await stored()).toMatchObject([
      { id: taxiing.id, requiredMinutes: 40 },
      solo,
      { code: '3', isMilestone: false },
    ]);
  });

  test('keeps milestones unless the file has that column', async () => {
    const { load, stored } = await setUp();
    await load(csv(HEADER, 'Basics,2,Solo,45,yes'));
    await load(csv('phase,code,title,minutes', 'Basics,2,Solo,60'));
    expect(await stored()).toMatchObject([
      { requiredMinutes: 60, isMilestone: true },
    ]);
    await load(csv(HEADER, 'Basics,2,Solo,60,'));
    expect(await stored()).toMatchObject([{ isMilestone: false }]);
  });

  test('reads a workbook as it is shown', async () => {
    const { load, stored } = await setUp();
    const rows = [
      HEADER.split(','),
      ['Basics', 1.1, 'Taxiing', 30, false],
      [null, formatted(1.1, '0.00'), 'Solo', formatted(1 / 16, 'h:mm'), true],
    ];
    await load(workbook(Object.assign(rows, { merges: ['A2:A3'] })));
    expect(await stored()).toMatchObject([
      { phase: 'Basics', code: '1.1', requiredMinutes: 30, isMilestone: false },
      { phase: 'Basics', code: '1.10', requiredMinutes: 90, isMilestone: true },
    ]);
  });

  test('saves nothing when one row is bad', async () => {
    const { load, stored } = await setUp();
    await expect(
      load(csv(HEADER, 'Basics,1,Taxiing,30,', 'Basics,2,Solo,1.5,maybe')),
    ).rejects.toThrow(
      'Line 3: minutes "1.5" is not a whole number of minutes\nLine 3: milestone "maybe" is neither yes nor no',
    );
    expect(await stored()).toEqual([]);
  });
});
