import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Sheet } from '../components';
import { AudienceNote } from './AudienceNote';
import { LinkButtons } from './LinkButtons';
import { PublicLinkPanel } from './PublicLinkPanel';

interface ShareButtonProps {
  /** The first segment of the deep link's path. */
  kind: 'matches' | 'tournaments' | 'teams' | 'players';
  id: string;
  /** Names the subject in the message that goes with the link. */
  name: string;
  variant?: 'plain' | 'outlined';
}

/** A header button that opens a sheet with Share and Copy link. */
export function ShareButton({ kind, id, name, variant }: ShareButtonProps): ReactElement {
  const { t } = useTranslation('sharing');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const title = t(`title.${kind}`);
  const message = t(`message.${kind}`, { name });
  return (
    <>
      <IconButton icon="share-variant-outline" variant={variant} label={title} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={title} onClose={closeSheet}>
        {kind === 'matches' || kind === 'tournaments' ? (
          <PublicLinkPanel kind={kind} id={id} message={message} onClose={closeSheet} />
        ) : (
          <>
            <AudienceNote />
            <LinkButtons path={`${kind}/${id}`} message={message} />
          </>
        )}
      </Sheet>
    </>
  );
}
