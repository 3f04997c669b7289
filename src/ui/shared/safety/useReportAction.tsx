import type { ReportTargetType } from '@rondo/football-rules/social';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../components';
import { ReportSheet } from './ReportSheet';

/** Returns the Report entry of a menu, and the sheet that it opens, which the caller renders beside the menu. */
export function useReportAction(
  targetType: ReportTargetType,
  targetId: string,
): { reportAction: SheetAction; reportSheet: ReactElement } {
  const { t } = useTranslation('safety');
  const [isOpen, setIsOpen] = useState(false);
  return {
    reportAction: { label: t(`report.title.${targetType}`), icon: 'flag-outline', onPress: () => setIsOpen(true) },
    reportSheet: (
      <ReportSheet visible={isOpen} targetType={targetType} targetId={targetId} onClose={() => setIsOpen(false)} />
    ),
  };
}
