export const REPORT_TARGET_TYPES = ['user', 'message', 'team', 'match', 'tournament'] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_REASONS = ['abuse', 'inappropriate', 'spam', 'impersonation', 'false_result', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_DETAILS_MAX_LENGTH = 500;
export const REPORTS_PER_DAY = 20;
