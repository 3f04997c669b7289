import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type Svg from 'react-native-svg';
import type { Match } from '../../../data/api/endpoints.generated';
import { Button, Sheet } from '../components';
import { formatScoreLabel } from '../match';
import { ResultImage } from './ResultImage';
import { useOpenShareSheet } from './useOpenShareSheet';

/** Shows the result image of a finished match in a sheet, and shares it as a PNG. */
export function ShareResultButton({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation('sharing');
  const openShareSheet = useOpenShareSheet();
  const imageRef = useRef<Svg>(null);
  const [isOpen, setIsOpen] = useState(false);

  // Without size options, both platforms export the view as displayed, at the screen's pixel density.
  const shareImage = (): void =>
    imageRef.current?.toDataURL(base64 =>
      openShareSheet({ title: formatScoreLabel(match), url: `data:image/png;base64,${base64}` }),
    );

  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="image-outline"
        label={t('result.action')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('result.action')}
        onClose={() => setIsOpen(false)}
        footer={<Button icon="share-variant" label={t('result.shareImage')} onPress={shareImage} />}
      >
        <ResultImage match={match} svgRef={imageRef} />
      </Sheet>
    </>
  );
}
