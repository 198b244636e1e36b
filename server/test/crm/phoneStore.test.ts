import { totalsByCurrency } from '@flight-school/domain/crmInvoices';
import { expect, test } from 'vitest';
import { searchRecords } from '../../../mobile/src/store/crm/search';
import { normaliseContact } from '../../src/features/people/contact';
import { openSchool } from '../support/engines';
import { aLead, openRig, openWithLead } from './rig';

test('no stored value exceeds 1 MB, even with every text at its longest', async () => {
  const rig = await openRig(openSchool);
  // JSON spends six bytes on each of these.
  const text = '\u0001'.repeat(2000);
  for (let count = 0; count < 120; count += 1) {
    rig.crm.add('lead', aLead({ name: text, contact: text, source: text }));
  }
  await rig.poll();
  const phone = await rig.addPhone();

  const sizes = [...phone.disk.values()].map(json => Buffer.byteLength(json));
  expect(phone.all('lead')).toHaveLength(120);
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});

test('saving an edit is one write, and a failed or invalid save changes nothing', async () => {
  const { phone, id } = await openWithLead(openSchool);
  await expect(phone.edit('lead', id, { name: '' })).rejects.toThrow();
  await phone.edit('lead', id, { name: 'Jan' });
  expect(phone.app.unsent).toEqual([]);

  phone.writesLeft = 1;
  await phone.edit('lead', id, { name: 'Saved' });
  await expect(phone.edit('lead', id, { name: 'Not saved' })).rejects.toThrow();
  expect(phone.record('lead', id).name).toBe('Saved');
  await phone.restart();
  expect(phone.record('lead', id).name).toBe('Saved');
});

test('search ignores case, accents and the spacing of numbers, and finds unsent edits', async () => {
  const { phone, id } = await openWithLead(openSchool);
  await phone.edit('lead', id, { name: 'Łukasz Żuk', contact: '600 100 200' });
  await phone.app.create('lead', { name: 'Ala Żukowska', source: 'Fair' });
  const find = query =>
    searchRecords(phone.app.records.lead, query).map(({ name }) => name);

  expect(find('ZUK')).toEqual(['Ala Żukowska', 'Łukasz Żuk']);
  expect(find('zuk lukasz')).toEqual(['Łukasz Żuk']);
  expect(find('0100')).toEqual(['Łukasz Żuk']);
  expect(find('fair')).toEqual(['Ala Żukowska']);
  expect(find('jan')).toEqual([]);
});

test('invoice totals are exact, and apart for each currency', () => {
  expect(
    totalsByCurrency([
      { amount: 0.1, currency: 'PLN' },
      { amount: 500, currency: 'JPY' },
      { amount: 0.2, currency: 'PLN' },
    ]),
  ).toEqual([
    { amount: 0.3, currency: 'PLN' },
    { amount: 500, currency: 'JPY' },
  ]);
});

test.each([
  [' Ola@Mail.Example ', 'PL', 'ola@mail.example'],
  ['600 100 200', 'PL', '+48600100200'],
  ['0048 (600) 100-200', null, '+48600100200'],
  ['020 7946 0000', 'GB', '+442079460000'],
  ['600 100 200', null, '600100200'],
  ['600 100 200', 'XX', '600100200'],
  ['ola@', 'PL', null],
  ['call 600 100 200', 'PL', null],
])('the contact "%s" in %s compares as %s', (contact, country, normal) => {
  expect(normaliseContact(contact, country)).toBe(normal);
});
