import { loadFourWeeks } from '@asthma-diary/client/figures/loadFigures';
import { controlItems } from '@asthma-diary/core/figures/figures';
import {
  controlStatement,
  doseStatements,
  rhythmStatements,
  triggerStatements,
} from '@asthma-diary/core/figures/statements';
import { describeComparison } from '@asthma-diary/core/notice/describe';
import { DAYS_NEEDED } from '@asthma-diary/core/notice/earlyNotice';
import { router } from 'expo-router';
import Hospital from 'lucide-react-native/icons/hospital';
import { useToday } from '@/ui/clock';
import { Loaded } from '@/ui/Loaded';
import { Card, Column, Footnote, Section } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useWording } from '@/ui/wording';
import { useDiaryQuery } from '../diary/useDiary';

export function FourWeeks() {
  const wording = useWording();
  const { t } = wording;
  const today = useToday();
  const query = useDiaryQuery(['four-weeks', today], ({ store, personId }) =>
    loadFourWeeks(store, personId, today),
  );
  return (
    <Loaded query={query}>
      {({ days, entries, medicines, notice }) => (
        <Column>
          <Section title={t('trends.fourWeeks')}>
            <RowGroup>
              {[
                {
                  label: t('report.daysWithEntries'),
                  value: t('report.countOf', { count: days.length, total: 28 }),
                },
                ...controlItems.map((item) => controlStatement(days, item, wording)),
                ...rhythmStatements(days, wording),
                ...doseStatements(medicines, wording),
                ...triggerStatements(entries, wording),
              ].map(({ label, value, note }) => (
                <Row key={label} title={label} value={value} detail={note} />
              ))}
            </RowGroup>
            <Footnote>{t('report.controlNote')}</Footnote>
          </Section>
          <RowGroup>
            <Row icon={Hospital} title={t('attacks.record')} onPress={() => router.navigate('/attack')} />
          </RowGroup>
          <Section title={t('notice.name')}>
            <Card>
              {notice.state === 'tooLittle' && <Text>{t('notice.tooLittle', DAYS_NEEDED)}</Text>}
              {notice.state === 'worse' && (
                <Text>{notice.facts.map((fact) => describeComparison(fact, wording)).join('\n')}</Text>
              )}
              <Footnote>{t('notice.how')}</Footnote>
            </Card>
          </Section>
        </Column>
      )}
    </Loaded>
  );
}
