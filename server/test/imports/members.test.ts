import { describe, expect, test } from 'vitest';
import { importFile } from '../../src/features/imports/importFile';
import { members } from '../../src/features/imports/members';
import { onBothEngines, openSchool } from '../support/engines';
import { runCommand } from '../support/process';
import { csv, fileWith, formatted, workbook } from './files';

const HEADER = 'name,email,role,phone,hours';
const CLEAN = [
  HEADER,
  'Łucja Żółć,lucja@club.example,student,+48 600 100 200,12:30',
  '"Nowak, Jan",jan@club.example,pilot,,45.5',
];
const IMPORTED = [
  ['Łucja Żółć', 'lucja@club.example', 'student', '+48 600 100 200', 750],
  ['Nowak, Jan', 'jan@club.example', 'pilot', null, 2730],
];

const load = (school, file, options) =>
  importFile(school.services, members, file, options);

async function stored(school) {
  const { items } = await school.staff.ok.get('/staff/users');
  const people = items.filter(user => user.email.endsWith('@club.example'));
  return Promise.all(
    people.map(async ({ name, email, role, phone }) => {
      const wallet = await (await school.person(email)).ok.get('/wallet');
      return [name, email, role, phone, wallet.balanceMin];
    }),
  );
}

onBothEngines('importing members', open => {
  test('again updates by e-mail and credits nothing twice', async () => {
    const school = await open();
    expect(await load(school, csv(...CLEAN))).toMatchObject({
      added: 2,
      notes: ['Opening hours credited: 58:00.'],
    });
    expect(await stored(school)).toEqual(IMPORTED);

    const again = await load(
      school,
      csv(HEADER, 'Łucja Lis,LUCJA@club.example,pilot,,20', CLEAN[2]),
    );
    expect(again).toMatchObject({ added: 0, updated: 1, unchanged: 1 });
    expect(again.notes[0]).toMatch(/^Line 2: 20:00 h was not credited/);
    expect(await stored(school)).toEqual([
      ['Łucja Lis', 'lucja@club.example', 'pilot', '+48 600 100 200', 750],
      IMPORTED[1],
    ]);
  });

  test('twice at once credits once', async () => {
    const school = await open();
    await Promise.all([1, 2].map(() => load(school, csv(...CLEAN))));
    expect(await stored(school)).toEqual(IMPORTED);
  });

  test('puts a name that was wrapped in its cell on one line', async () => {
    const school = await open();
    await load(school, csv(HEADER, '"Łucja\n\tŻółć",lucja@club.example,pilot'));
    expect((await stored(school))[0][0]).toBe('Łucja Żółć');
  });

  test('lists every bad row by its line, and saves none', async () => {
    const school = await open();
    const refusal = await load(
      school,
      csv(
        'Members, spring',
        HEADER,
        '"Two\nLines",good@club.example,student,,1',
        '',
        ',not-mail,captain,,-2',
        'Copy,GOOD@club.example,student,,',
        `Office,${school.staff.email},pilot,,`,
        'Split,split@club.example,student,,12,5',
        'Unsure,unsure@club.example,student,,1.250',
        'Rounded,rounded@club.example,student,4.86E+10,',
      ),
    ).catch(error => error.message);
    expect(refusal.split('\n')).toEqual([
      'Line 6: name is empty',
      'Line 6: email "not-mail" is not an e-mail address',
      'Line 6: role "captain" is not one of: student, pilot, instructor, staff',
      expect.stringMatching(/^Line 6: hours "-2" is not a length of time/),
      'Line 7: has the same e-mail address as line 3',
      'Line 8: The school needs at least one staff account',
      expect.stringMatching(/^Line 9: There are more cells than headers/),
      expect.stringMatching(/^Line 10: hours "1.250" could be a fraction or/),
      expect.stringMatching(/^Line 11: phone "4.86E\+10" has lost digits/),
      expect.stringMatching(/^Nothing was imported/),
    ]);
    expect(await stored(school)).toEqual([]);
  });

  test('by command, first as a dry run', async () => {
    const school = await open();
    const args = ['import', 'members', csv(...CLEAN)];
    const dry = await runCommand([...args, '--dry-run'], school.location.env);
    expect(dry.stdout).toContain('Would import members: 2 added');
    expect(await stored(school)).toEqual([]);
    expect((await runCommand(args, school.location.env)).code).toBe(0);
    expect(await stored(school)).toEqual(IMPORTED);
  });
});

describe('a file of members', () => {
  const sheet = (first, second) => [
    ['Club members'],
    [],
    HEADER.split(','),
    [...IMPORTED[0].slice(0, 4), first],
    [...IMPORTED[1].slice(0, 4), second],
  ];

  const SAME_AS_CLEAN = {
    'from Polish Excel': () =>
      fileWith(
        [
          '\ufeffCzłonkowie, 2030;;;;',
          ';;;;',
          ' Hours ;ROLE;Email;Name;Phone',
          '12,5;Student;Lucja@club.example;Łucja Żółć;+48 600 100 200',
          ';;;;',
          '45:30:00;pilot;jan@club.example;Nowak, Jan',
        ].join('\r\n'),
      ),
    'with decomposed letters': () => csv(CLEAN.join('\n').normalize('NFD')),
    'in a workbook, with times': () =>
      workbook(
        [['Notes']],
        sheet(formatted(12.5 / 24, 'h:mm'), formatted(45.5 / 24, '[h]:mm')),
      ),
    'in a workbook that rounds or wraps what it shows': () =>
      workbook(sheet(formatted(12.5, '0'), formatted(45.5 / 24, 'h:mm'))),
  };
  test.each(Object.keys(SAME_AS_CLEAN))(
    '%s reads as a clean one',
    async form => {
      const school = await openSchool();
      await load(school, SAME_AS_CLEAN[form]());
      expect(await stored(school)).toEqual(IMPORTED);
    },
  );

  const REFUSALS = {
    'is not UTF-8': () =>
      fileWith(Buffer.from(`${HEADER}\nJózef,j@club.example,pilot`, 'latin1')),
    'Line 1: the header lacks email': () => csv('name,mail,role', 'a,b,c'),
    'No header row': () => csv(),
    'no rows below its header': () => csv(HEADER),
    'two columns are named "hours"': () => csv(`${HEADER},Hours`),
    'Line 2: A quotation mark': () => csv(HEADER, '"Jan,j@club.example,pilot'),
    'Line 2: There are more cells': () =>
      csv(
        'name,email,role,hours,phone',
        'A,a@club.example,pilot,12,5,',
        'B,b@club.example,pilot,1,',
      ),
    'more than 50000 rows': () => csv(HEADER, 'a,b,c\n'.repeat(50_010)),
    'both have these columns': () => workbook(sheet(1, 2), sheet(1, 2)),
    // Excel in Polish takes a typed 12.5 for the twelfth of May.
    'Line 4: hours "12-May" is not a length of time': () =>
      workbook(sheet(formatted(47_615, 'd-mmm'), 1)),
    'Line 5: hours holds the error #REF!': () =>
      workbook(sheet(1, { t: 'e', v: 0x17 })),
    'The workbook cannot be read': () =>
      fileWith('PK\x03\x04 cut short', 'members.xlsx'),
  };
  test.each(Object.keys(REFUSALS))('is refused with: %s', async message => {
    const school = await openSchool();
    await expect(load(school, REFUSALS[message]())).rejects.toThrow(message);
  });

  test('names a column that it does not read', async () => {
    const file = csv('name,email,role,hour', 'A,a@club.example,pilot,3');
    const { notes } = await load(await openSchool(), file);
    expect(notes).toContain('Columns not read: hour.');
  });

  test('that does not exist gets one line', async () => {
    const { location } = await openSchool();
    const ended = await runCommand(
      ['import', 'members', 'no.csv'],
      location.env,
    );
    expect(ended.code).toBe(1);
    expect(ended.stderr).toMatch(/^Cannot use no.csv \(ENOENT.*\n$/);
  });
});
