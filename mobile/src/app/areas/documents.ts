import { files } from '../../platform/files';
import {
  DocumentScreen,
  NewDocumentScreen,
} from '../main/DocumentFormScreen/DocumentFormScreen';
import {
  DocumentsScreen,
  MemberDocumentsScreen,
} from '../main/DocumentsScreen/DocumentsScreen';
import type { Area } from './area';

export type DocumentsParams = {
  Documents: undefined;
  NewDocument: undefined;
  Document: { id: string };
  MemberDocuments: { userId: string };
};

export const documentsArea: Area<DocumentsParams> = {
  screens: {
    Documents: {
      screen: () => DocumentsScreen,
      path: 'documents',
      title: 'documents.title',
    },
    NewDocument: {
      screen: () => NewDocumentScreen,
      path: 'documents/new',
      title: 'documents.new',
    },
    Document: {
      screen: () => DocumentScreen,
      path: 'documents/:id',
      title: 'documents.one',
    },
    MemberDocuments: {
      screen: () => MemberDocumentsScreen,
      path: 'staff/people/:userId/documents',
      title: 'documents.title',
      roles: ['staff'],
    },
  },
  moreMenu: [
    {
      label: 'documents.title',
      icon: 'card-account-details-outline',
      tone: 'orange',
      group: 'flying',
      open: navigation => navigation.navigate('Documents'),
    },
  ],
  onSignOut: () => files.erase(),
};
