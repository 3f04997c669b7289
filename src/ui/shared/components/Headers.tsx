import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../navigation';
import { SPACING } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** Outlined icon buttons. */
  actions?: ReactNode;
}

export function TabHeader({ title, actions }: TabHeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Row gap="sm" paddingX="lg" style={{ marginTop: top + SPACING.xs, minHeight: 60 }}>
      <Text role="heading" variant="title" numberOfLines={1} style={{ flex: 1 }}>
        {title}
      </Text>
      {actions}
    </Row>
  );
}

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  /** Plain icon buttons, or a text button. */
  actions?: ReactNode;
  /** Replaces the default, which goes back or, without history, to the tabs. */
  onBack?: () => void;
  /** Replaces the title and subtitle. */
  children?: ReactNode;
}

export function StackHeader({ title, subtitle, actions, onBack, children }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <Row paddingX="xs" style={{ marginTop: top, minHeight: 56 }}>
      <IconButton icon="arrow-left" label={t('back')} onPress={onBack ?? goBack} />
      <Column flex paddingX="xs">
        {children}
        {title ? (
          <Text role="heading" variant="section" numberOfLines={1} style={{ fontSize: 18, lineHeight: 24 }}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}
