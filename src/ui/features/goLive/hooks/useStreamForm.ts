import { zodResolver } from '@hookform/resolvers/zod';
import { normalizeSingleLineText } from '@rondo/football-rules/input';
import {
  STREAM_PRIVACIES,
  STREAM_TITLE_LENGTH,
  STREAM_TITLE_PATTERN,
  type StreamPrivacy,
} from '@rondo/football-rules/stream';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Match } from '../../../../data/api/endpoints.generated';
import { formatMatchTitle } from '../../../shared/match';

export interface StreamDetails {
  title: string;
  privacy: StreamPrivacy;
}

export function useStreamForm(match: Match): UseFormReturn<StreamDetails> {
  const { t } = useTranslation('goLive');
  const { min, max } = STREAM_TITLE_LENGTH;
  const schema = z.object({
    title: z
      .string()
      .overwrite(normalizeSingleLineText)
      .min(min, t('setup.titleRequired'))
      .max(max, t('setup.titleTooLong', { max }))
      .regex(STREAM_TITLE_PATTERN, t('setup.titleCharacters')),
    privacy: z.enum(STREAM_PRIVACIES),
  });
  return useForm<StreamDetails>({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues: { title: formatMatchTitle(match), privacy: 'unlisted' },
  });
}
