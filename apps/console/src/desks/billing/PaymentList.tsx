import { dateIn, isCalendarDate } from '@insurance/domain/dates';
import { describeInstrument } from '@insurance/domain/instrument';
import { paymentStatuses } from '@insurance/domain/payment';
import { Button, Group, TextInput } from '@mantine/core';
import { Download } from 'lucide-react';
import { useState } from 'react';
import {
  api,
  deployment,
  downloadFile,
  unwrap,
  useAction,
  usePages,
  useUrlChoice,
  useUrlState,
} from '../../services';
import {
  BusyButton,
  Choice,
  Page,
  PagedTable,
  ProblemAlert,
  SearchBox,
  showDate,
  showInstant,
  showMoney,
  type Column,
} from '../../ui';
import { CancelAutopayDialog } from './dialogs';
import { PaymentStatus, sourceNames, type StaffPayment } from './naming';
import { RemoveMethodDialog } from './RemoveMethodDialog';

const columns: Column<StaffPayment>[] = [
  { title: 'Reference', noWrap: true, cell: (payment) => payment.reference },
  { title: 'Made', noWrap: true, cell: (payment) => showInstant(payment.createdAt) },
  { title: 'Policy', noWrap: true, cell: (payment) => payment.policyNumber },
  { title: 'Policyholder', cell: (payment) => payment.holderName },
  { title: 'Method', cell: (payment) => describeInstrument(payment, 'en') },
  { title: 'Through', noWrap: true, cell: (payment) => sourceNames[payment.source] },
  { title: 'Amount', align: 'right', cell: (payment) => showMoney(payment.amount) },
  {
    title: 'Status',
    cell: (payment) => (
      <Group gap={4}>
        <PaymentStatus {...payment} />
      </Group>
    ),
  },
];

const labels = {
  all: 'All',
  stuck: 'Stuck',
  pending: 'Pending',
  authorised: 'Authorized',
  refused: 'Declined',
  failed: 'Failed',
};

export function PaymentList() {
  const [view, setView] = useUrlChoice('view', ['all', 'stuck', ...paymentStatuses]);
  const [search, setSearch] = useUrlState('q');
  const [typedDay, setDay] = useUrlState('date');
  const [dialog, setDialog] = useState<'autopay' | 'method'>();
  const closeDialog = () => setDialog(undefined);
  const date = isCalendarDate(typedDay) ? typedDay : undefined;
  const query = {
    q: search.slice(0, 100) || undefined,
    date,
    status: paymentStatuses.find((status) => status === view),
    stuck: view === 'stuck' ? 'true' : undefined,
  };
  const pages = usePages(['billing', query], (cursor) =>
    unwrap(api.GET('/staff/payments', { params: { query: { ...query, cursor } } })),
  );

  const { timeZone } = deployment.insurer;
  const exportDay = date ?? dateIn(timeZone);
  const download = useAction(() =>
    downloadFile(`/api/v1/staff/payments/export?date=${exportDay}`, `payments-${exportDay}.csv`),
  );

  return (
    <Page
      title="Billing"
      about={`Payments, newest first. Days are counted in ${timeZone}.`}
      actions={
        <>
          <Button variant="default" onClick={() => setDialog('autopay')}>
            Stop autopay
          </Button>
          <Button variant="default" onClick={() => setDialog('method')}>
            Remove a saved method
          </Button>
          <BusyButton
            variant="default"
            leftSection={<Download size={16} />}
            isBusy={download.isPending}
            onClick={() => download.mutate()}
          >
            Export {showDate(exportDay)} as CSV
          </BusyButton>
        </>
      }
    >
      <ProblemAlert error={download.error} />
      <Group gap="sm">
        <Choice label="Show" labels={labels} value={view} onChange={setView} />
        <SearchBox
          label="Find a payment"
          hint="Reference, policy, account or processor id"
          value={search}
          onChange={setSearch}
        />
        <TextInput
          type="date"
          aria-label="Day"
          defaultValue={typedDay}
          onChange={({ target }) => setDay(target.value)}
        />
      </Group>
      <PagedTable
        label="Payments"
        pages={pages}
        columns={columns}
        linkTo={(payment) => `/billing/${payment.id}`}
        empty={view === 'stuck' && !search && !date ? 'Nothing is stuck.' : 'No payment matches.'}
      />
      {dialog === 'autopay' && <CancelAutopayDialog onClose={closeDialog} />}
      {dialog === 'method' && <RemoveMethodDialog onClose={closeDialog} />}
    </Page>
  );
}
