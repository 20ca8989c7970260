import type { Module } from '../../module';
import { seedDemoDocuments } from './demo';
import { documentRoutes } from './routes';
import { staffDocumentRoutes } from './staff-routes';
import { uploadRoutes } from './upload';

export { addDocument, withStoredCopies } from './documents';

export const documentsModule: Module = {
  name: 'documents',
  async routes(api, context) {
    documentRoutes(api, context);
    staffDocumentRoutes(api, context);
    await api.register(async (scope) => uploadRoutes(scope.withTypeProvider(), context));
  },
  seedDemo: seedDemoDocuments,
};
