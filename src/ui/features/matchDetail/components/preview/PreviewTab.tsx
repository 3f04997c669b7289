import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Match, Preview } from '../../../../../data/api/endpoints.generated';
import { useMatchPreview, type MatchPreview } from '../../../../../data/previews/useMatchPreview';
import { Banner, Column, Text, useCurrentTime } from '../../../../shared/components';
import { formatTimeAgo, getErrorCode } from '../../../../shared/i18n';
import { FactList } from './FactList';
import { OddsCard } from './OddsCard';
import { PreviewPlaceholder } from './PreviewPlaceholder';
import { RegenerateButton } from './RegenerateButton';
import { SpotlightList } from './SpotlightList';

interface PreviewFooterProps {
  preview: Preview;
  model: MatchPreview;
  canRegenerate: boolean;
}

function PreviewFooter({ preview, model, canRegenerate }: PreviewFooterProps): ReactElement {
  const { t } = useTranslation('preview');
  const now = useCurrentTime();
  // PREVIEW_TOO_SOON means that someone else has just generated it, and the refetch shows theirs.
  const hasFailed = model.generationError !== undefined && getErrorCode(model.generationError) !== 'PREVIEW_TOO_SOON';
  return (
    <Column gap="sm">
      {hasFailed && <Banner tone="error" message={t('absence.unavailable.title')} />}
      {canRegenerate && (
        <RegenerateButton
          availableAt={preview.canRegenerateAt}
          isGenerating={model.isGenerating}
          onPress={model.generate}
        />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {t('generatedAt', { age: formatTimeAgo(preview.generatedAt, now) })}
      </Text>
    </Column>
  );
}

export function PreviewTab({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation('preview');
  const model = useMatchPreview(match);
  const { preview } = model;
  if (preview === null) {
    return <PreviewPlaceholder match={match} model={model} />;
  }
  const canRegenerate = match.status === 'scheduled' && (match.lineups.home ?? match.lineups.away) !== null;
  const footer = <PreviewFooter preview={preview} model={model} canRegenerate={canRegenerate} />;
  return (
    <Column gap="lg">
      {preview.isOutdated && (
        <Column gap="sm">
          <Banner tone="warning" icon="update" message={t('outdated')} />
          {footer}
        </Column>
      )}
      <OddsCard match={match} preview={preview} />
      <SpotlightList match={match} preview={preview} />
      <FactList sides={match} facts={preview.facts} />
      {!preview.isOutdated && footer}
    </Column>
  );
}
