import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Heading } from '@/components/Heading';
import { Inset } from '@/components/layout/Inset';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { type LegalDocument, PRIVACY_STATEMENT, TERMS_OF_USE } from '@/constants/legalDocuments';

export function PrivacyStatementScreen(): ReactElement {
  return <LegalDocumentScreen {...PRIVACY_STATEMENT} />;
}

export function TermsScreen(): ReactElement {
  return <LegalDocumentScreen {...TERMS_OF_USE} />;
}

function LegalDocumentScreen({ title, heading, summary, sections }: LegalDocument): ReactElement {
  return (
    <Screen title={title} leading="back" layout="sections">
      <Inset>
        <Heading title={heading} description={summary} />
      </Inset>
      {sections.map((section) => (
        <Section key={section.title} icon={section.icon} title={section.title}>
          {section.paragraphs.map((paragraph) => (
            <AppText key={paragraph} variant="callout">
              {paragraph}
            </AppText>
          ))}
        </Section>
      ))}
    </Screen>
  );
}
