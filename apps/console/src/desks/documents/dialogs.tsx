import {
  LARGEST_PDF_BYTES,
  LARGEST_PDF_MEGABYTES,
  uploadFields,
} from '@insurance/domain/documents';
import { describeProblem } from '@insurance/domain/problems';
import { FileInput, NativeSelect, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { api, fileBody, unwrap, useAction, validateWith } from '../../services';
import { FormDialog } from '../../ui';
import type { StaffDocument } from './columns';

interface Typed {
  file: File | null;
  policyNumber: string;
  title: string;
  kind: 'policy' | 'id_card';
  vin: string;
  termEffective: string;
}

const kinds = [
  { value: 'policy', label: 'Policy document' },
  { value: 'id_card', label: 'ID card in the state’s own form' },
];

function queryOf({ policyNumber, title, kind, vin, termEffective }: Typed) {
  const card = kind === 'id_card' && { vin, termEffective: termEffective || undefined };
  return { policyNumber, title, kind, ...card };
}

function faultOf(file: File | null) {
  if (!file) return 'Choose a PDF.';
  const isTooLarge = file.size > LARGEST_PDF_BYTES;
  return isTooLarge && describeProblem('pdf_too_large', 'en', { megabytes: LARGEST_PDF_MEGABYTES });
}

export function UploadDialog({ policyNumber, onClose }: { policyNumber: string; onClose(): void }) {
  const form = useForm<Typed>({
    initialValues: {
      file: null,
      policyNumber,
      title: '',
      kind: 'policy',
      vin: '',
      termEffective: '',
    },
    validate: (values) => ({
      ...validateWith(uploadFields)(queryOf(values)),
      file: faultOf(values.file),
    }),
  });
  const action = useAction(
    ({ file, ...values }: Typed & { file: File }, header) => {
      const params = { query: queryOf({ ...values, file }), header };
      return unwrap(api.POST('/staff/documents', { params, ...fileBody(file, 'application/pdf') }));
    },
    { done: 'Document added', form, onSuccess: onClose },
  );

  function choose(file: File | null) {
    form.setFieldValue('file', file);
    if (file && !form.values.title) form.setFieldValue('title', file.name.replace(/\.pdf$/i, ''));
  }

  return (
    <FormDialog
      title="Upload a document"
      submitLabel="Upload"
      action={action}
      onSubmit={form.onSubmit(({ file, ...values }) => {
        if (file) action.mutate({ ...values, file });
      })}
      onClose={onClose}
    >
      <TextInput data-autofocus label="Policy number" {...form.getInputProps('policyNumber')} />
      <FileInput
        label="File"
        description={`A PDF of up to ${LARGEST_PDF_MEGABYTES} MB`}
        placeholder="Choose…"
        accept="application/pdf"
        {...form.getInputProps('file')}
        onChange={choose}
      />
      <TextInput
        label="Title"
        description="The customer sees it"
        {...form.getInputProps('title')}
      />
      <NativeSelect label="Kind" data={kinds} {...form.getInputProps('kind')} />
      {form.values.kind === 'id_card' && (
        <>
          <TextInput label="VIN" {...form.getInputProps('vin')} />
          <TextInput
            type="date"
            label="First day of its term (optional)"
            description="Left empty, the current term"
            {...form.getInputProps('termEffective')}
          />
        </>
      )}
    </FormDialog>
  );
}

export function RemoveDialog({ document, onClose }: { document: StaffDocument; onClose(): void }) {
  const action = useAction(
    () => unwrap(api.DELETE('/staff/documents/{id}', { params: { path: { id: document.id } } })),
    { done: 'Document removed', onSuccess: onClose },
  );

  return (
    <FormDialog
      isGrave
      title="Remove this document?"
      submitLabel="Remove"
      action={action}
      onSubmit={() => action.mutate()}
      onClose={onClose}
    >
      <Text>
        “{document.title}” leaves policy {document.policyNumber}, and its file is deleted. This is
        for a document that was uploaded by mistake.
      </Text>
    </FormDialog>
  );
}
