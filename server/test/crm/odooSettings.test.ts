// The parts of the Odoo adapter that need no Odoo.
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  joinContact,
  splitContact,
} from '../../src/features/crm/odoo/mappings/contact';
import { parseStages } from '../../src/features/crm/odoo/stages';

describe('ODOO_STAGES', () => {
  it('replaces only the statuses that it names', () => {
    expect(parseStages(' contacted=7,2  open=9 ')).toEqual({
      ...parseStages(),
      contacted: [7, 2],
      open: [9],
    });
  });

  it.each([
    'contacted',
    'contacted=',
    'contacted=two',
    'lost=5',
    'constructor=1',
    '{"new":1}',
  ])('refuses %s and lists the statuses', setting =>
    expect(() => parseStages(setting)).toThrow(
      /The statuses are new, contacted/,
    ),
  );

  it('refuses one stage for two statuses', () => {
    expect(() => parseStages('contacted=3')).toThrow(
      /lead stage 3 stands for two/,
    );
  });
});

describe("a contact in Odoo's two fields", () => {
  it.each([
    ['', false, false],
    ['a@example.test', 'a@example.test', false],
    ['600 100 200', false, '600 100 200'],
    [
      'a@example.test, b@example.test, 600 100 200',
      'a@example.test, b@example.test',
      '600 100 200',
    ],
    ['+48 600-100-200, a@example.test', 'a@example.test', '+48 600-100-200'],
  ])('splits "%s"', (contact, email, phone) => {
    expect(splitContact(contact)).toEqual({ email, phone });
  });

  it('loses nothing of any other text', () => {
    const unit = fc.constantFrom('a', '@', ',', ' ', ', ', '1', 'ż');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 5 }), typed => {
        const contact = typed.trim();
        const { email, phone } = splitContact(contact);
        expect(joinContact(email || '', phone || '')).toBe(contact);
      }),
    );
  });
});
