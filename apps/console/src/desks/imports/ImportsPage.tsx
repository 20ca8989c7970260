import type { paths } from '@insurance/api-client';
import { Anchor, Fieldset, Group, Input, Stack, Text } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import { useState } from 'react';
import {
  api,
  fileBody,
  problemOf,
  unwrap,
  useAction,
  useUrlChoice,
  type Schemas,
} from '../../services';
import {
  BusyButton,
  Choice,
  DataTable,
  Facts,
  Page,
  Panel,
  ProblemAlert,
  showCount,
  Status,
  type Column,
} from '../../ui';

type Kind = paths['/imports/{kind}']['post']['parameters']['path']['kind'];
type Fault = NonNullable<Schemas['Problem']['errors']>[number];

const kinds: Record<Kind, string> = {
  policies: 'Policies',
  vehicles: 'Vehicles',
  drivers: 'Drivers',
  coverages: 'Coverages',
  places: 'Places',
};

const faultColumns: Column<Fault>[] = [
  { title: 'Line', noWrap: true, cell: ({ line }) => <b>{line}</b> },
  { title: 'Column', noWrap: true, cell: ({ column }) => column && <code>{column}</code> },
  { title: 'What is wrong', cell: ({ message }) => message },
];

function Outcome({ result, dryRun }: { result: Schemas['ImportResult']; dryRun: boolean }) {
  const { created, updated, unchanged } = result;
  return (
    <Panel
      title={dryRun ? 'The file is ready to import' : 'The file was imported'}
      actions={
        <Status tone={dryRun ? 'info' : 'success'} icon={CircleCheck}>
          {dryRun ? 'Dry run: nothing was written' : 'Done'}
        </Status>
      }
    >
      <Facts
        facts={{
          New: showCount(created),
          Updated: showCount(updated),
          Unchanged: showCount(unchanged),
        }}
      />
    </Panel>
  );
}

export default function ImportsPage() {
  const [kind, setKind] = useUrlChoice<Kind>('kind', [
    'policies',
    'vehicles',
    'drivers',
    'coverages',
    'places',
  ]);
  const [file, setFile] = useState<File>();
  // No Idempotency-Key: a file that is imported twice changes nothing the second time.
  const importing = useAction((upload: { file: File; dryRun: boolean }) => {
    const params = { path: { kind }, query: { dryRun: String(upload.dryRun) } };
    return unwrap(api.POST('/imports/{kind}', { params, ...fileBody(upload.file, 'text/csv') }));
  });
  const { data: result, error, isPending, variables: upload } = importing;
  const faults = problemOf(error)?.errors ?? [];

  const button = (label: string, dryRun: boolean) => (
    <BusyButton
      variant={dryRun ? 'default' : 'filled'}
      disabled={!file || (isPending && upload.dryRun !== dryRun)}
      isBusy={isPending && upload.dryRun === dryRun}
      onClick={() => file && importing.mutate({ file, dryRun })}
    >
      {label}
    </BusyButton>
  );

  return (
    <Page
      title="Imports"
      about="An import adds and updates, all of a file or none of it, and deletes nothing."
    >
      <Stack maw={860}>
        <Panel title="Upload a file">
          <Fieldset variant="unstyled" disabled={isPending}>
            <Choice<Kind>
              label="Kind of file"
              labels={kinds}
              value={kind}
              onChange={(next) => {
                setKind(next);
                importing.reset();
              }}
            />
            <Input.Wrapper label="CSV file" id="import-file" mt="sm">
              <input
                id="import-file"
                className="file-input"
                type="file"
                accept=".csv,.tsv,.txt"
                // So that the same file, once corrected, can be picked again.
                onClick={({ currentTarget }) => {
                  currentTarget.value = '';
                  setFile(undefined);
                }}
                onChange={({ target }) => {
                  setFile(target.files?.[0]);
                  importing.reset();
                }}
              />
            </Input.Wrapper>
          </Fieldset>
          <Text c="dimmed">
            Import policies before their vehicles, and vehicles before their coverages. The{' '}
            <Anchor href="/api/docs#/imports" target="_blank">
              API reference
            </Anchor>{' '}
            lists the columns.
          </Text>
          <Group gap="xs">
            {button('Check only', true)}
            {button('Import', false)}
          </Group>
        </Panel>
        <div role="status">
          {isPending && <Text>Sending and checking the file. Keep this page open.</Text>}
          {result && <Outcome result={result} dryRun={upload.dryRun} />}
        </div>
        <ProblemAlert error={error} />
        {faults.length > 0 && (
          <DataTable label="Errors by line" rows={faults} columns={faultColumns} empty={null} />
        )}
      </Stack>
    </Page>
  );
}
