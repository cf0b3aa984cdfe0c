import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Category } from '../../../../domain/catalogue/catalogue';
import AppText from '../../../components/AppText';
import ChoiceChip from '../../../components/ChoiceChip';
import Column from '../../../components/Column';
import { useLocale } from '../../../i18n/useLocale';
import {
  appendSentence,
  removeSentence,
} from '../../../stores/drafts/draftDescription';

interface PhraseChipsProps {
  category: Category;
  description: string;
  onChange(description: string): void;
}

/** Each chip adds its sentence to the description, or removes it again. */
export default function PhraseChips({
  category,
  description,
  onChange,
}: PhraseChipsProps): ReactNode {
  const { t, language } = useLocale();
  const phrases = language === 'ar' ? category.phrasesAr : category.phrasesEn;
  return (
    phrases.length > 0 && (
      <Column style={styles.chips}>
        <AppText variant="label">{t('wizard.phrasesLabel')}</AppText>
        {phrases.map(phrase => {
          const isSelected = description.includes(phrase);
          const editDescription = isSelected ? removeSentence : appendSentence;
          return (
            <ChoiceChip
              key={phrase}
              role="checkbox"
              label={phrase}
              isSelected={isSelected}
              onPress={() => onChange(editDescription(description, phrase))}
            />
          );
        })}
      </Column>
    )
  );
}

const styles = StyleSheet.create({ chips: { alignItems: 'flex-start' } });
