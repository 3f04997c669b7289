import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, Icon, InlineError, Pressable, Row, Text } from '../../../shared/components';

export function TermsField(): ReactElement {
  const { t } = useTranslation('auth');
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
    </Column>
  );
}
