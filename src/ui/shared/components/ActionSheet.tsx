import type { ReactElement } from 'react';
import { SPACING } from '../theme';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  destructive?: boolean;
}

interface ActionSheetProps extends Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'titleLeading' | 'children'> {
  /** Falsy entries are skipped, so that an action can be written as `condition && { … }`. */
  actions: readonly (SheetAction | false | null | undefined)[];
}

/** A menu. Choosing an action closes it. */
export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactElement {
  const runAction = (action: SheetAction): void => {
    sheetProps.onClose();
    action.onPress();
  };
  return (
    <Sheet {...sheetProps}>
      {children}
      <Column style={{ marginHorizontal: -SPACING.md }}>
        {actions.map(
          action =>
            action && (
              <ListRow
                key={action.label}
                icon={action.icon}
                title={action.label}
                subtitle={action.description}
                accessibilityLabel={action.label}
                accessibilityHint={action.description}
                destructive={action.destructive}
                onPress={() => runAction(action)}
              />
            ),
        )}
      </Column>
    </Sheet>
  );
}
