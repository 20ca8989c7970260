import { Title } from '@mantine/core';
import { api, problemOf, unwrap, usePages, type Schemas } from '../../services';
import { PagedTable, showInstant, type Column } from '../../ui';

const languageNames = { en: 'English', es: 'Spanish' };

const columns: Column<Schemas['PaperlessConsent']>[] = [
  { title: 'Time', noWrap: true, cell: (consent) => showInstant(consent.createdAt) },
  { title: 'Who', cell: (consent) => consent.userName },
  {
    title: 'What',
    cell: ({ agreed, version, language }) =>
      agreed ? `Agreed to version ${version}, in ${languageNames[language]}` : 'Withdrew',
  },
  { title: 'Delivery email', cell: (consent) => consent.deliveryEmail },
];

export function Consents({ policyNumber }: { policyNumber: string }) {
  const pages = usePages(['consents', policyNumber], (cursor) =>
    unwrap(api.GET('/staff/paperless-consents', { params: { query: { policyNumber, cursor } } })),
  );
  // Half of a policy number, still being typed.
  if (pages.isPending || problemOf(pages.error)?.code === 'not_found') return null;

  return (
    <>
      <Title order={2}>Paperless consent</Title>
      <PagedTable
        label="Paperless consent"
        pages={pages}
        columns={columns}
        empty="This policy has never been paperless."
      />
    </>
  );
}
