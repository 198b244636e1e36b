import type { DocumentType, FileType } from '@flight-school/domain/documents';

export interface DocumentRow {
  id: string;
  userId: string;
  type: DocumentType;
  number: string;
  issuedOn: string;
  expiresOn: string | null;
  updatedAt: number;
}

interface DocumentFileRow {
  documentId: string;
  mediaType: FileType;
  size: number;
  content: Buffer;
}

declare module '../../db/tables' {
  interface Tables {
    documents: DocumentRow;
    documentFiles: DocumentFileRow;
  }
}
