import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AppButton from '../../components/AppButton';
import Row from '../../components/Row';
import { useLocale } from '../../i18n/useLocale';

export default function LegalLinks(): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Row gap="xl" isWrapping style={styles.links}>
      {(['privacy', 'terms'] as const).map(name => (
        <AppButton
          key={name}
          variant="link"
          label={t(`account.${name}`)}
          onPress={() => navigation.navigate('LegalDocument', { name })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
});
