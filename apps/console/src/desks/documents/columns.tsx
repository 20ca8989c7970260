import { isUpload } from '@insurance/domain/documents';
import { ActionIcon, Anchor, Group, Text } from '@mantine/core';
import { AtSign, Check, Clock, Trash2 } from 'lucide-react';
import { api, downloadFile, unwrap, useAction, type Schemas } from '../../services';
import { BusyButton, LanguageMark, ProblemAlert, showDate, Status, type Column } from '../../ui';

export type StaffDocument = Schemas['StaffDocument'];

const kindNames = {
  policy: 'Policy document',
  id_card: 'State ID card',
  confirmation: 'Change confirmation',
  letter: 'Letter made by the customer',
};

const deliveries = {
  emailed: (
    <Status tone="success" icon={AtSign}>
      Emailed
    </Status>
  ),
  to_mail: (
    <Status tone="warning" icon={Clock}>
      To mail
    </Status>
  ),
  mailed: (
    <Status tone="success" icon={Check}>
      Mailed
    </Status>
  ),
  none: <Status>Not needed</Status>,
};

/** The copy that the customer reads, which is the one to mail. */
function Download(document: StaffDocument) {
  const { kind, policyNumber, copies, language } = document;
  const { title, pdfUrl } = copies?.[language] ?? document;
  const download = useAction(() => downloadFile(pdfUrl, `${policyNumber} ${title}.pdf`));
  return (
    <>
      <Anchor component="button" ta="left" onClick={() => download.mutate()}>
        {title}
      </Anchor>
      <Text c="dimmed">{kindNames[kind]}</Text>
      <ProblemAlert error={download.error} />
    </>
  );
}

function MarkMailed({ id, title }: StaffDocument) {
  const mark = useAction(
    () => unwrap(api.POST('/staff/documents/{id}/mailed', { params: { path: { id } } })),
    { done: 'Marked as mailed' },
  );
  return (
    <>
      <BusyButton
        variant="default"
        size="xs"
        aria-label={`Mark mailed: ${title}`}
        isBusy={mark.isPending}
        onClick={() => mark.mutate()}
      >
        Mark mailed
      </BusyButton>
      <ProblemAlert error={mark.error} />
    </>
  );
}

export const columnsWith = (
  onRemove: (document: StaffDocument) => void,
): Column<StaffDocument>[] => [
  { title: 'Document', cell: (document) => <Download {...document} /> },
  { title: 'Policy', noWrap: true, cell: (document) => document.policyNumber },
  {
    title: 'Addressed to',
    cell: ({ holderName, mailingAddress, language }) => (
      <>
        {holderName}
        <Text c="dimmed">{mailingAddress}</Text>
        <LanguageMark language={language} />
      </>
    ),
  },
  { title: 'Issued', noWrap: true, cell: (document) => showDate(document.issuedAt) },
  { title: 'Delivery', cell: (document) => deliveries[document.delivery] },
  {
    title: 'Actions',
    align: 'right',
    cell: (document) => (
      <Group gap="xs" justify="flex-end" wrap="nowrap">
        {document.delivery === 'to_mail' && <MarkMailed {...document} />}
        {isUpload(document.kind) && (
          <ActionIcon
            variant="default"
            size={30}
            aria-label={`Remove ${document.title}`}
            onClick={() => onRemove(document)}
          >
            <Trash2 size={15} />
          </ActionIcon>
        )}
      </Group>
    ),
  },
];
