import type { Area } from './area';

export type NotificationsParams = Record<never, never>;

export const notificationsArea: Area<NotificationsParams> = {};
