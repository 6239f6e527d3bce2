import type { ReactNode } from 'react';
import type { ApiError } from '../../api/ApiError';
import { Button, ErrorCallout, Footer, Screen } from '../../components';

interface Props {
  title: string;
  subtitle?: string;
  editor: {
    submit(): void;
    pending: boolean;
    error: ApiError | null;
    guard: { sheet: ReactNode };
  };
  saveLabel: string;
  children: ReactNode;
}

/** The frame around the fields of a `useEditForm`. */
export function EditScreen({ editor, saveLabel, children, ...header }: Props) {
  return (
    <Screen
      {...header}
      footer={
        <Footer>
          <ErrorCallout error={editor.error} />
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
