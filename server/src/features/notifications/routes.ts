import {
  DONE,
  doneSchema,
  idParamsSchema,
  pageOf,
  pageQuerySchema,
} from '@flight-school/domain/fields';
import {
  notificationSchema,
  notificationSettingsSchema,
  preferencesSchema,
  reminderSchema,
  unreadSchema,
} from '@flight-school/domain/notifications';
import type { Feature } from '../../http/api';
import type { View } from '../../services';
import { countUnread, listInbox, markAllRead, markRead } from './inbox';
import { changePreferences, readPreferences } from './preferences';
import { deliverReminders, listComingReminders } from './reminders';

export const notificationsRoutes: Feature = (api, services) => {
  async function viewWithReminders(userId: string): Promise<View> {
    const view = await services.view();
    await deliverReminders(services, view, userId);
    return view;
  }

  api.get(
    '/notifications',
    {
      schema: {
        summary: 'My inbox, newest first, with the reminders that are due',
        'x-access': 'member',
        querystring: pageQuerySchema,
        response: { 200: pageOf(notificationSchema) },
      },
    },
    async ({ user, query }) =>
      listInbox(await viewWithReminders(user.id), user.id, query),
  );

  api.get(
    '/notifications/unread',
    {
      schema: {
        summary: 'How much of my inbox is unread',
        'x-access': 'member',
        response: { 200: unreadSchema },
      },
    },
    async ({ user }) => countUnread(await viewWithReminders(user.id), user.id),
  );

  api.post(
    '/notifications/read',
    {
      schema: {
        summary: 'Mark my whole inbox as read',
        'x-access': 'member',
        response: { 200: doneSchema },
      },
    },
    async request => {
      await request.write(unit => markAllRead(unit, request.user.id));
      return DONE;
    },
  );

  api.post(
    '/notifications/:id/read',
    {
      schema: {
        summary: 'Mark one notification as read',
        'x-access': 'member',
        params: idParamsSchema,
        response: { 200: notificationSchema },
      },
    },
    request =>
      request.write(unit => markRead(unit, request.user.id, request.params.id)),
  );

  api.get(
    '/notifications/reminders',
    {
      schema: {
        summary: 'The nearest reminders for my phone to schedule',
        'x-access': 'member',
        response: { 200: pageOf(reminderSchema) },
      },
    },
    async ({ user }) => ({
      items: await listComingReminders(await services.view(), user.id),
      nextCursor: null,
    }),
  );

  api.get(
    '/notifications/preferences',
    {
      schema: {
        summary: 'Which reminders and e-mails I get',
        'x-access': 'member',
        response: { 200: notificationSettingsSchema },
      },
    },
    async ({ user }) => readPreferences(await services.view(), user.id),
  );

  api.patch(
    '/notifications/preferences',
    {
      schema: {
        summary: 'Turn reminders or e-mails on or off',
        'x-access': 'member',
        body: preferencesSchema.partial(),
        response: { 200: notificationSettingsSchema },
      },
    },
    request =>
      request.write(unit =>
        changePreferences(unit, request.user.id, request.body),
      ),
  );
};
