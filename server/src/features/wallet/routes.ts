import {
  idParamsSchema,
  memberPageQuerySchema,
  memberQuerySchema,
  pageOf,
  pageQuerySchema,
} from '@flight-school/domain/fields';
import {
  adjustmentSchema,
  debtorSchema,
  hourPackageSchema,
  newPackageSchema,
  packageExtensionSchema,
  walletSchema,
  walletTransactionSchema,
} from '@flight-school/domain/wallet';
import type { Feature } from '../../http/api';
import { forbidden } from '../../refusal';
import { resolveMember } from '../people/resolveMember';
import { listDebtors } from './debtors';
import { readWallet } from './funds';
import { addPackage, adjustPackage, extendPackage } from './packages';
import { listTransactions } from './transactions';

export const walletRoutes: Feature = (api, services) => {
  api.get(
    '/wallet',
    {
      schema: {
        summary: "My wallet, or with userId an own student's; staff see any",
        'x-access': 'member',
        querystring: memberQuerySchema,
        response: { 200: walletSchema },
      },
    },
    ({ user, query }) =>
      services.snapshot(async view =>
        readWallet(view, (await resolveMember(view, user, query.userId)).id),
      ),
  );

  api.get(
    '/wallet/transactions',
    {
      schema: {
        summary: "My ledger, newest first; staff see anyone's with userId",
        'x-access': 'member',
        querystring: memberPageQuerySchema,
        response: { 200: pageOf(walletTransactionSchema) },
      },
    },
    async ({ user, query }) => {
      const userId = query.userId ?? user.id;
      if (userId !== user.id && user.role !== 'staff') {
        throw forbidden("Only staff see another member's transactions");
      }
      return listTransactions(await services.view(), userId, query);
    },
  );

  api.get(
    '/staff/debts',
    {
      schema: {
        summary: 'Members in debt, largest first',
        querystring: pageQuerySchema,
        response: { 200: pageOf(debtorSchema) },
      },
    },
    async ({ query }) => listDebtors(await services.view(), query),
  );

  api.post(
    '/staff/packages',
    {
      schema: {
        summary: 'Credit purchased hours',
        body: newPackageSchema,
        response: { 201: hourPackageSchema },
      },
    },
    request =>
      request.write(unit => addPackage(unit, request.user, request.body)),
  );

  api.patch(
    '/staff/packages/:id',
    {
      schema: {
        summary: "Extend or remove a package's expiry",
        params: idParamsSchema,
        body: packageExtensionSchema,
        response: { 200: hourPackageSchema },
      },
    },
    request =>
      request.write(unit =>
        extendPackage(
          unit,
          request.user,
          request.params.id,
          request.body.expiresOn,
        ),
      ),
  );

  api.post(
    '/staff/packages/:id/adjust',
    {
      schema: {
        summary: 'Add or remove minutes, with a reason',
        params: idParamsSchema,
        body: adjustmentSchema,
        response: { 200: hourPackageSchema },
      },
    },
    request =>
      request.write(unit =>
        adjustPackage(unit, request.user, request.params.id, request.body),
      ),
  );
};
