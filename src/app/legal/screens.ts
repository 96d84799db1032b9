import { PrivacyStatementScreen, TermsScreen } from './LegalDocumentScreen';

export const LEGAL_SCREENS = { PrivacyStatement: PrivacyStatementScreen, Terms: TermsScreen };
