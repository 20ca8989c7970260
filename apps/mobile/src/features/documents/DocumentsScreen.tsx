import type { DocumentKind } from '@insurance/domain/documents';
import { useQueryClient } from '@tanstack/react-query';
import FileBadge from 'lucide-react-native/icons/file-badge';
import FileCheck from 'lucide-react-native/icons/file-check';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import IdCard from 'lucide-react-native/icons/id-card';
import { useEffect } from 'react';
import { warmPdfViewer } from '../../platform/PdfPages';
import { useFormat, useLanguage } from '../../services/i18n';
import { useAppNavigation } from '../../services/navigation';
import { Button, List, Outcome, QueryView, Row, Screen, Section, type Glyph } from '../../ui';
import { usePolicies, usePolicyName, type Policy } from '../policy';
import { Paperless } from './Paperless';
import { copyIn, documentKey, useDocuments } from './queries';
import { useT } from './strings';

const ICONS: Record<DocumentKind, Glyph> = {
  policy: FileText,
  id_card: IdCard,
  confirmation: FileCheck,
  letter: FileBadge,
};

export function DocumentsScreen() {
  const t = useT();
  const cache = useQueryClient();
  const policies = usePolicies();

  useEffect(warmPdfViewer, []);

  return (
    <Screen onRefresh={() => cache.invalidateQueries({ queryKey: ['policies'] })}>
      <QueryView query={policies} empty={<Outcome icon={FolderOpen} title={t('none')} />}>
        {(all) => all.map((policy) => <PolicyDocuments key={policy.id} policy={policy} />)}
      </QueryView>
    </Screen>
  );
}

function PolicyDocuments({ policy }: { policy: Policy }) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const nameOf = usePolicyName();
  const cache = useQueryClient();
  const { navigate } = useAppNavigation();
  const documents = useDocuments(policy.id);

  return (
    <Section title={`${nameOf(policy)} ${policy.number}`}>
      <QueryView quiet query={documents}>
        {(all) => (
          <List>
            {all.length === 0 && <Row icon={FolderOpen} title={t('none')} detail={t('noneHelp')} />}
            {all.map((document) => (
              <Row
                key={document.id}
                icon={ICONS[document.kind]}
                title={copyIn(language, document).title}
                detail={format.date(document.issuedAt)}
                onPress={() => {
                  cache.setQueryData(documentKey(document.id), document);
                  navigate('Document', { documentId: document.id });
                }}
              />
            ))}
          </List>
        )}
      </QueryView>
      {documents.hasNextPage && (
        <Button
          kind="plain"
          label={t('more')}
          busy={documents.isFetchingNextPage}
          onPress={() => void documents.fetchNextPage()}
        />
      )}
      {policy.status === 'active' && (
        <Button
          kind="secondary"
          icon={FilePlus}
          label={t('letter.link')}
          onPress={() => navigate('Letter', { policyId: policy.id })}
        />
      )}
      <Paperless policy={policy} />
    </Section>
  );
}
