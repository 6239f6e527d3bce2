import { useState } from 'react';
import { ApiError } from '../api/ApiError';
import { useText } from '../i18n';
import { filePasswordText } from '../i18n/filePassword';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

export const needsFilePassword = (error: ApiError | null) =>
  error?.code === 'file_locked' || error?.code === 'wrong_file_password';

interface Props {
  /** The refusal of the last upload. */
  error: ApiError | null;
  hint?: string;
  onSubmit(password: string): void;
  onClose(): void;
}

export function FilePasswordSheet({ error, hint, onSubmit, onClose }: Props) {
  const t = useText(filePasswordText);
  const [password, setPassword] = useState('');
  const submit = () => onSubmit(password);
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <TextField
        secret
        autoFocus
        autoComplete="off"
        label={t('password')}
        hint={hint ?? t('hint')}
        error={
          error?.code === 'wrong_file_password' ? error.message : undefined
        }
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
      <Button main label={t('open')} onPress={submit} />
    </Sheet>
  );
}
