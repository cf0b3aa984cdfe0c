import { useState, type ReactNode } from 'react';
import PickerSheet from '../../components/dialogs/PickerSheet';
import ListRow from '../../components/ListRow';
import { useChangeLanguage } from '../../hooks/useChangeLanguage';
import { LANGUAGE_OPTIONS } from '../../i18n/languageOptions';
import { useLocale } from '../../i18n/useLocale';

export default function LanguageRow(): ReactNode {
  const { t, language } = useLocale();
  const changeLanguage = useChangeLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const languageName = LANGUAGE_OPTIONS.find(
    option => option.value === language,
  )?.label;
  return (
    <>
      <ListRow
        icon="language"
        tone="info"
        title={t('account.language')}
        subtitle={languageName}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('account.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={changeLanguage}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
