import type { Area } from './area';

export type DocumentsParams = Record<never, never>;

export const documentsArea: Area<DocumentsParams> = {};
