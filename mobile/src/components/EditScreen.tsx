import type { ReactNode } from 'react';
import type { ApiError } from '../api/ApiError';
import { useText } from '../i18n';
import { timetableText } from '../i18n/timetable';
import { Button } from './Button';
import { Callout } from './Callout';
import { ErrorCallout } from './ErrorCallout';
import { Footer } from './Footer';
import { Screen } from './Screen';

interface Props {
  title: string;
  subtitle?: string;
  editor: {
    submit(): void;
    pending: boolean;
    error: ApiError | null;
    guard: { sheet: ReactNode };
    contested: boolean;
  };
  /** The stored record in a line, for when a colleague has saved over a field being edited. */
  stored?: string;
  saveLabel: string;
  children: ReactNode;
}

/** The frame around the fields of a `useEditForm`. */
export function EditScreen({
  editor,
  stored = '',
  saveLabel,
  children,
  ...header
}: Props) {
  const t = useText(timetableText);
  const { contested, error } = editor;
  return (
    <Screen
      {...header}
      footer={
        <Footer>
          {contested && (
            <Callout tone="warning" text={t('contested', { stored })} />
          )}
          {!(contested && error?.code === 'edited_meanwhile') && (
            <ErrorCallout error={error} />
          )}
          <Button
            main
            label={saveLabel}
            busy={editor.pending}
            onPress={editor.submit}
          />
        </Footer>
      }
    >
      {children}
      {editor.guard.sheet}
    </Screen>
  );
}
