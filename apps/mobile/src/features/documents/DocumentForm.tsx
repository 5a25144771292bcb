import { addDocument, type DocumentLabel } from '@asthma-diary/client/documents/documents';
import { documentCategories, titleFromFileName } from '@asthma-diary/core/documents/document';
import { MAX_NAME_LENGTH } from '@asthma-diary/core/records/fields';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen, Refusal } from '@/ui/form/FormScreen';
import { FormChoice, FormText } from '@/ui/form/fields';
import { useWording } from '@/ui/wording';
import { RecordEditor } from '../diary/RecordEditor';
import { useDiary, useDiaryQuery } from '../diary/useDiary';
import { FileField } from './FileField';
import type { ChosenFile } from './useFilePicker';

function DocumentForm({ document, first }: { document?: DiaryRecord<'document'>; first: boolean }) {
  const { t } = useWording();
  const { store, personId } = useDiary();
  // The bytes stay out of the form, which would copy them at every change.
  const [file, setFile] = useState<ChosenFile>();
  const form = useForm<DocumentLabel>({
    defaultValues: {
      title: document?.title ?? '',
      category: document?.category ?? (first ? 'emergencyPlan' : 'other'),
    },
  });

  function choose(chosen: ChosenFile): void {
    const titleOf = ({ name = '' }: ChosenFile) => titleFromFileName(name) || t('documents.form.photo');
    const typed = form.getValues('title');
    if (!typed || (file && typed === titleOf(file)))
      form.setValue('title', titleOf(chosen), { shouldDirty: true, shouldValidate: true });
    form.clearErrors('root');
    setFile(chosen);
  }

  async function save({ title, category }: DocumentLabel) {
    const label = { title: title.trim(), category };
    if (document) return store.save([{ ...document, ...label }]);
    if (!file) throw new Refusal(t('documents.form.noFile'));
    return addDocument(store, personId, label, file);
  }

  return (
    <FormScreen
      title={t(document ? 'documents.edit' : 'documents.add')}
      form={form}
      onSave={save}
      deletion={
        document && {
          title: t('documents.deletion.title'),
          body: t('documents.deletion.body'),
          remove: () => store.remove([document.id]),
        }
      }
    >
      {!document && <FileField file={file} onChange={choose} />}
      <FormText
        name="title"
        label={t('documents.form.title')}
        maxLength={MAX_NAME_LENGTH}
        check={(typed) => (typed.trim() ? undefined : t('documents.form.noTitle'))}
      />
      <FormChoice
        name="category"
        label={t('documents.form.category')}
        hint={t('documents.form.planHint')}
        options={documentCategories.map((value) => ({ value, label: t(`documents.category.${value}`) }))}
      />
    </FormScreen>
  );
}

/** The first document is taken to be the emergency plan, which is what the empty list asks for. */
export function DocumentEditor() {
  const { data, isPending } = useDiaryQuery(['documents', 'any'], ({ store, personId }) =>
    store.list('document', { personId, newest: 1 }),
  );
  if (isPending) return null;
  return (
    <RecordEditor kind="document">
      {(document) => <DocumentForm document={document} first={data?.length === 0} />}
    </RecordEditor>
  );
}
