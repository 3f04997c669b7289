import { CREDITS } from './credits';
import { PRIVACY_POLICY } from './privacyPolicy';
import { TERMS_OF_USE } from './termsOfUse';
import type { LegalDocument } from './types';

export type * from './types';

export const LEGAL_DOCUMENT_IDS = ['terms', 'privacy', 'credits'] as const;
export type LegalDocumentId = (typeof LEGAL_DOCUMENT_IDS)[number];

export const LEGAL_DOCUMENTS: Record<LegalDocumentId, LegalDocument> = {
  terms: TERMS_OF_USE,
  privacy: PRIVACY_POLICY,
  credits: CREDITS,
};
