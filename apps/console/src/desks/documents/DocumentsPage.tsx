import { Button, Group } from '@mantine/core';
import { Upload } from 'lucide-react';
import { useState } from 'react';
import { api, unwrap, usePages, useUrlChoice, useUrlState } from '../../services';
import { Choice, Page, PagedTable, SearchBox } from '../../ui';
import { columnsWith, type StaffDocument } from './columns';
import { Consents } from './Consents';
import { RemoveDialog, UploadDialog } from './dialogs';

export default function DocumentsPage() {
  const [view, setView] = useUrlChoice('view', ['all', 'to_mail']);
  const [policyNumber, setPolicyNumber] = useUrlState('policy');
  const [dialog, setDialog] = useState<'upload' | StaffDocument>();
  const close = () => setDialog(undefined);

  const query = {
    policyNumber: policyNumber || undefined,
    delivery: view === 'all' ? undefined : view,
  };
  const pages = usePages(['documents', query], (cursor) =>
    unwrap(api.GET('/staff/documents', { params: { query: { ...query, cursor } } })),
  );

  return (
    <Page
      title="Documents"
      about="A paperless policy gets an email for each new document. The others wait here to be mailed."
      actions={
        <Button leftSection={<Upload size={16} />} onClick={() => setDialog('upload')}>
          Upload a document
        </Button>
      }
    >
      <Group justify="space-between">
        <Choice
          label="Show"
          labels={{ all: 'All', to_mail: 'To mail' }}
          value={view}
          onChange={setView}
        />
        <SearchBox label="Policy number" value={policyNumber} onChange={setPolicyNumber} />
      </Group>
      <PagedTable
        label="Documents"
        pages={pages}
        columns={columnsWith(setDialog)}
        empty={view === 'to_mail' ? 'Nothing is waiting to be mailed.' : 'No documents match.'}
      />
      {policyNumber && <Consents policyNumber={policyNumber} />}

      {dialog === 'upload' && <UploadDialog policyNumber={policyNumber} onClose={close} />}
      {typeof dialog === 'object' && <RemoveDialog document={dialog} onClose={close} />}
    </Page>
  );
}
