import { STREAM_PRIVACIES } from '@rondo/football-rules/stream';
import type { ReactElement } from 'react';
import { useController, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Match } from '../../../../data/api/endpoints.generated';
import { Banner, Button, Field, FormTextField, SegmentedControl, useDiscardGuard } from '../../../shared/components';
import { YouTubeAccountCard } from '../../../shared/stream';
import type { StreamDetails } from '../hooks/useStreamForm';
import { GoLivePage } from './GoLivePage';
import { VideoThumbnail } from './VideoThumbnail';

interface DetailsViewProps {
  match: Match;
  isEligible: boolean;
  onOpenCamera: () => Promise<void>;
}

export function DetailsView({ match, isEligible, onOpenCamera }: DetailsViewProps): ReactElement {
  const { t } = useTranslation('goLive');
  const { control, handleSubmit } = useFormContext<StreamDetails>();
  const { field: privacy } = useController({ control, name: 'privacy' });
  useDiscardGuard(useFormState({ control }).dirtyFields.title === true);

  const openButton = (
    <Button
      icon="video"
      label={t('setup.openCamera')}
      disabled={!isEligible}
      onPress={() => void handleSubmit(onOpenCamera)()}
    />
  );
  return (
    <GoLivePage footer={openButton}>
      <VideoThumbnail match={match} />
      <YouTubeAccountCard />
      <FormTextField control={control} name="title" label={t('setup.titleLabel')} returnKeyType="done" />
      <Field label={t('setup.privacyLabel')} hint={t(`setup.privacyHint.${privacy.value}`)}>
        <SegmentedControl
          label={t('setup.privacyLabel')}
          options={STREAM_PRIVACIES.map(value => ({ value, label: t(`setup.privacy.${value}`) }))}
          value={privacy.value}
          onChange={privacy.onChange}
        />
      </Field>
      <Banner message={t('setup.dataNote')} />
    </GoLivePage>
  );
}
