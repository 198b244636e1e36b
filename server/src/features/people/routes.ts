import { idParamsSchema, pageOf } from '@flight-school/domain/fields';
import {
  memberSchema,
  newUserSchema,
  profileChangesSchema,
  userChangesSchema,
  userQuerySchema,
  userSchema,
} from '@flight-school/domain/people';
import type { Feature } from '../../http/api';
import { hashPassword } from '../auth/passwords';
import { changeUser } from './changeUser';
import { listMembersFor, listUsers } from './lists';
import { createUser, getAccount } from './users';

export const peopleRoutes: Feature = (api, services) => {
  api.get(
    '/me',
    {
      schema: {
        summary: 'Who is signed in',
        'x-access': 'member',
        response: { 200: userSchema },
      },
    },
    async request => request.user,
  );

  api.patch(
    '/me',
    {
      schema: {
        summary: 'Change my phone number or language',
        'x-access': 'member',
        body: profileChangesSchema,
        response: { 200: userSchema },
      },
    },
    request =>
      request.write(unit => changeUser(unit, request.user.id, request.body)),
  );

  api.get(
    '/members',
    {
      schema: {
        summary: 'The members I may book and file for',
        'x-access': ['instructor', 'staff'],
        querystring: userQuerySchema,
        response: { 200: pageOf(memberSchema) },
      },
    },
    async ({ user, query }) =>
      listMembersFor(await services.view(), user, query),
  );

  api.get(
    '/staff/users',
    {
      schema: {
        summary: 'Everyone, by name',
        querystring: userQuerySchema,
        response: { 200: pageOf(userSchema) },
      },
    },
    async ({ query }) => listUsers(await services.view(), query),
  );

  api.post(
    '/staff/users',
    {
      schema: {
        summary: 'Add a person',
        body: newUserSchema,
        response: { 201: userSchema },
      },
    },
    async request => {
      const { password, ...person } = request.body;
      const passwordHash = password ? await hashPassword(password) : null;
      return request.write(unit => createUser(unit, person, passwordHash));
    },
  );

  api.get(
    '/staff/users/:id',
    {
      schema: {
        summary: 'One person',
        params: idParamsSchema,
        response: { 200: userSchema },
      },
    },
    async ({ params }) => getAccount(await services.view(), params.id),
  );

  api.patch(
    '/staff/users/:id',
    {
      schema: {
        summary: 'Change or deactivate a person',
        params: idParamsSchema,
        body: userChangesSchema,
        response: { 200: userSchema },
      },
    },
    request =>
      request.write(unit => changeUser(unit, request.params.id, request.body)),
  );
};
