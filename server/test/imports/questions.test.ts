import { expect, test } from 'vitest';
import { importFile } from '../../src/features/imports/importFile';
import { questions } from '../../src/features/imports/questions';
import { onBothEngines } from '../support/engines';
import { csv, formatted, workbook } from './files';

const HEADER = 'subject;question;a;b;c;d;correct;explanation';
const STALL = 'Flight;"A wing stalls\nat one";speed;angle;height;weight';

onBothEngines('importing questions', open => {
  async function setUp() {
    const { services } = await open();
    const bank = services.database.read.selectFrom('questions').selectAll();
    return {
      load: file => importFile(services, questions, file),
      stored: () => bank.orderBy('text').orderBy('options').execute(),
    };
  }

  test('again corrects a question in place', async () => {
    const { load, stored } = await setUp();
    const sameStem = ['Law;Which?;e;f;g;h;4', 'Law;Which?;i;j;k;l;C)'];
    await load(csv(HEADER, `${STALL};a;`, ...sameStem));
    const [stall, ...law] = await stored();
    expect(stall.text).toBe('A wing stalls\nat one');
    expect(law.map(question => question.correctIndex)).toEqual([3, 2]);

    expect(
      await load(csv(HEADER, `${STALL};B;Of attack`, ...sameStem)),
    ).toMatchObject({ added: 0, updated: 1, unchanged: 2 });
    expect(await stored()).toEqual([
      { ...stall, correctIndex: 1, explanation: 'Of attack' },
      ...law,
    ]);
  });

  test('tells questions with one text apart by their answers', async () => {
    const { load, stored } = await setUp();
    const [first, second] = [
      'Law;Which?;e;f;g;None;a',
      'Law;Which?;i;j;k;None;b',
    ];
    await load(csv(HEADER, first));
    const [kept] = await stored();

    const outcome = await load(csv(HEADER, second));
    expect(outcome).toMatchObject({ added: 1, updated: 0 });
    expect(outcome.notes).toEqual([
      expect.stringMatching(/^Line 2: .*answers/),
    ]);
    const [, added] = await stored();

    expect(
      await load(csv(HEADER, 'Law;Which?;i;j;x;y;c', first)),
    ).toMatchObject({ added: 0, updated: 1, unchanged: 1 });
    expect(await stored()).toEqual([
      kept,
      { ...added, options: '["i","j","x","y"]', correctIndex: 2 },
    ]);
  });

  test('keeps explanations unless the file has that column', async () => {
    const { load, stored } = await setUp();
    await load(csv(HEADER, `${STALL};b;Of attack`));
    expect(
      await load(csv(HEADER.replace(';explanation', ''), `${STALL};b`)),
    ).toMatchObject({ unchanged: 1 });
    await load(csv(HEADER, `${STALL};b;`));
    expect(await stored()).toMatchObject([{ explanation: null }]);
  });

  test('takes another spelling of a subject for the same one', async () => {
    const { load, stored } = await setUp();
    await load(csv(HEADER, 'Air law;One?;e;f;g;h;a'));
    await load(
      csv(HEADER, 'AIR\u00a0LAW;One?;e;f;g;h;a', 'air law.;Two?;e;f;g;h;a'),
    );
    expect((await stored()).map(row => row.subject)).toEqual([
      'Air law',
      'Air law',
    ]);
  });

  test('keeps answers that a workbook turned into numbers', async () => {
    const { load, stored } = await setUp();
    const answers = [
      formatted(0.5, '0%'),
      formatted(121.5, '0.000'),
      formatted(0.5, 'hh:mm'),
      0,
    ];
    await load(
      workbook([HEADER.split(';'), ['Mixed', 'Which?', ...answers, 2]]),
    );
    expect(await stored()).toMatchObject([
      { options: '["50%","121.500","12:00","0"]', correctIndex: 1 },
    ]);
  });

  test('counts lines inside quoted cells when it names a bad row', async () => {
    const { load, stored } = await setUp();
    await expect(
      load(csv(HEADER, `${STALL};b`, 'Law;Which?;e;;g;h;0')),
    ).rejects.toThrow(
      /^Line 4: b is empty\nLine 4: correct "0" is not a letter/,
    );
    expect(await stored()).toEqual([]);
  });
});
