import { useLanguage } from '../i18n';
import { useAppDispatch } from '../store';
import { languageChosen } from '../store/device';
import { Segmented } from './Segmented';

/** Each language is named in itself, so it can be found from the other. */
export function LanguageSwitch() {
  const dispatch = useAppDispatch();
  return (
    <Segmented
      label="Language · 언어"
      options={[
        { value: 'ko', label: '한국어' },
        { value: 'en', label: 'English' },
      ]}
      value={useLanguage()}
      onChange={language => dispatch(languageChosen(language))}
    />
  );
}
