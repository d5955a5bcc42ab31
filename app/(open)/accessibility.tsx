import type { ReactNode } from 'react';
import { LinkedText } from '@/components/ui/linked-text';
import { Panel } from '@/components/ui/panel';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useFormatter } from '@/hooks/use-display';
import { useAgency } from '@/hooks/use-runtime';

export default function AccessibilityScreen(): ReactNode {
  const { t, localizeText, formatDate } = useFormatter();
  const { accessibility: statement, appName, agencyName } = useAgency();
  const preparedOn = t('accessibility.preparedOn', { date: formatDate(statement.preparedOn, 'longDate') });
  const sections = [
    ['scope', t('accessibility.scope', { appName, agency: localizeText(agencyName) })],
    ['status', t(`accessibility.statuses.${statement.complianceStatus}`)],
    ['content', localizeText(statement.nonAccessibleContent)],
    ['preparation', `${preparedOn} ${localizeText(statement.preparationMethod)}`],
    ['contact', localizeText(statement.feedbackContact)],
    ['enforcement', localizeText(statement.enforcementProcedure)],
  ] as const;
  return (
    <Screen title={t('accessibility.title')}>
      <ScrollContent isFocusable>
        {sections.map(([name, text]) => (
          <Panel key={name} title={t(`accessibility.sections.${name}`)}>
            <LinkedText text={text} />
          </Panel>
        ))}
      </ScrollContent>
    </Screen>
  );
}
