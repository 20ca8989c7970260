import { MOST_PHOTOS } from '@insurance/domain/claim';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { removePhoto } from '../../platform/photo-files';
import type { ReportBody } from '../../services/outbox';
import { Section, Text } from '../../ui';
import { AddPhotos, PhotoGrid } from '../claim-photos';
import { ReportFacts } from '../claims';
import type { Draft } from './draft';
import { FraudWarning } from './FraudWarning';
import { useT } from './strings';

interface Props {
  form: UseFormReturn<Draft>;
  report: (draft: Draft) => ReportBody;
  /** The photos of a report that is being corrected are in the outbox already. */
  withPhotos: boolean;
}

export function ReviewStep({ form, report, withPhotos }: Props) {
  const t = useT();
  const draft = useWatch({ control: form.control, compute: (values: Draft) => values });
  const { photoIds } = draft;

  function remove(id: string) {
    form.setValue(
      'photoIds',
      photoIds.filter((other) => other !== id),
    );
    void removePhoto(id);
  }

  return (
    <>
      {withPhotos && (
        <Section title={t('photos', { number: photoIds.length, most: MOST_PHOTOS })}>
          <Text color="inkMuted">
            {t(draft.policyType === 'auto' ? 'shots.auto' : 'shots.property')}
          </Text>
          <PhotoGrid photos={photoIds.map((id) => ({ id }))} onRemove={remove} />
          <AddPhotos
            count={photoIds.length}
            refusalHelp={t('canSkip')}
            onAdd={(ids) => form.setValue('photoIds', [...form.getValues('photoIds'), ...ids])}
          />
          {photoIds.length === 0 && (
            <Text variant="caption" color="inkMuted">
              {t('optional')}
            </Text>
          )}
        </Section>
      )}
      {/* Above the summary, so that it is on screen before anyone can submit. */}
      <FraudWarning form={form} />
      <Section title={t('review')}>
        <ReportFacts report={report(draft)} />
      </Section>
    </>
  );
}
