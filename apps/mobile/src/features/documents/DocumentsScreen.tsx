import { type ListedDocument, listDocuments } from '@asthma-diary/client/documents/documents';
import { documentCategories } from '@asthma-diary/core/documents/document';
import { describeSize, typeNames } from '@asthma-diary/core/files/describeFile';
import { dateOf } from '@asthma-diary/core/time/moment';
import { router } from 'expo-router';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { Button, IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Footnote, Section } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useWording } from '@/ui/wording';
import { useAccount } from '../account/useAccount';
import { useDiaryQuery } from '../diary/useDiary';
import { TransferState } from './TransferState';

function DocumentRow({ document, upload }: ListedDocument) {
  const wording = useWording();
  const files = useAccount()?.files;
  const { id, title, mime, sizeBytes } = document;
  const facts = [wording.format.date(dateOf(document)), typeNames[mime], describeSize(sizeBytes, wording)];
  return (
    <Row
      icon={mime === 'application/pdf' ? FileText : FileImage}
      title={title}
      detail={
        <>
          <Footnote>{facts.join(' · ')}</Footnote>
          {files && <TransferState files={files} id={id} upload={upload} />}
        </>
      }
      onPress={() => router.navigate({ pathname: '/document', params: { id } })}
      trailing={
        <IconButton
          icon={Pencil}
          label={wording.t('documents.editNamed', { title })}
          onPress={() => router.navigate({ pathname: '/documents/edit', params: { id } })}
        />
      }
    />
  );
}

export function DocumentsScreen() {
  const { t } = useWording();
  const query = useDiaryQuery(['documents'], ({ store, personId }) => listDocuments(store, personId));
  return (
    <Screen
      title={t('documents.title')}
      footer={
        <Button icon={Plus} label={t('documents.add')} onPress={() => router.navigate('/documents/edit')} />
      }
    >
      {query.data?.length === 0 && (
        <EmptyState icon={FolderOpen} title={t('documents.empty.title')} body={t('documents.empty.body')} />
      )}
      <Loaded query={query}>
        {(documents) =>
          documentCategories.map((category) => {
            const rows = documents
              .filter(({ document }) => document.category === category)
              .map((listed) => <DocumentRow key={listed.document.id} {...listed} />);
            return (
              rows.length > 0 && (
                <Section key={category} title={t(`documents.category.${category}`)}>
                  <RowGroup>{rows}</RowGroup>
                </Section>
              )
            );
          })
        }
      </Loaded>
    </Screen>
  );
}
