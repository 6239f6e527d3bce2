import { deskApi, type Input } from '@hoopbell/domain';
import { useState } from 'react';
import { useWriteForm } from '../../api/useWriteForm';
import { ConfirmSheet } from '../../components';
import { useText } from '../../i18n';
import { childrenText } from '../../i18n/children';
import { ChildFields } from '../families/ChildFields';
import type { DeskEnroll } from './useDeskEnroll';

type Values = Input<typeof deskApi.correctChild>;

/** Asks for what a class's rule needs of a child, and then lets the enrollment go ahead. */
export function DetailsSheet({
  child,
  classTitle,
  onAnswered,
  onClose,
  ...question
}: NonNullable<DeskEnroll['question']>) {
  const t = useText(childrenText);
  const [needed] = useState(question.needed);
  const editor = useWriteForm<Values, unknown>(
    deskApi.correctChild,
    { id: child.id },
    onAnswered,
  );
  const { form } = editor;

  function submit() {
    const missing = needed.filter(detail => !form.getValues(detail)?.trim());
    for (const detail of missing)
      form.setError(detail, { message: 'required' });
    if (missing.length === 0) void editor.submit();
  }

  return (
    <ConfirmSheet
      kind="primary"
      title={t('needsTitle')}
      message={t('needsMessage', { name: child.name, title: classTitle })}
      confirmLabel={t('enroll')}
      action={editor}
      onConfirm={submit}
      onClose={onClose}
    >
      <ChildFields form={form} only={needed} />
    </ConfirmSheet>
  );
}
