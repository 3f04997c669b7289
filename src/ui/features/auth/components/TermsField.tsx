import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, Icon, InlineError, Pressable, Row, Text } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';

export function TermsField(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const { field, fieldState } = useController<{ acceptsTerms: boolean }>({ name: 'acceptsTerms' });
  return (
    <Column>
      <Pressable
        role="checkbox"
        label={t('setup.terms')}
        aria-checked={field.value}
        onPress={() => field.onChange(!field.value)}
      >
        <Row gap="sm">
          <Icon
            name={field.value ? 'checkbox-marked' : 'checkbox-blank-outline'}
            size={26}
            color={field.value ? 'primary' : 'textSecondary'}
          />
          <Text variant="bodySmall">{t('setup.terms')}</Text>
        </Row>
      </Pressable>
      {fieldState.error?.message ? <InlineError message={fieldState.error.message} /> : null}
      <Row wrap justify="center">
        <Button
          compact
          variant="text"
          label={t('setup.readTerms')}
          onPress={() => navigation.navigate('LegalDocument', { documentId: 'terms' })}
        />
        <Button
          compact
          variant="text"
          label={t('setup.readPrivacy')}
          onPress={() => navigation.navigate('LegalDocument', { documentId: 'privacy' })}
        />
      </Row>
    </Column>
  );
}
