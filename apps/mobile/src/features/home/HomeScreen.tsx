import type { Today } from '@asthma-diary/client/diary/today';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { Button, SideBySide } from '@/ui/Button';
import { useToday } from '@/ui/clock';
import { Loaded } from '@/ui/Loaded';
import { Section } from '@/ui/layout';
import { OnceShown } from '@/ui/OnceShown';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { useWording } from '@/ui/wording';
import { AccountOffer } from '../account/AccountOffer';
import { SampleNotice, StorageNotice } from '../diary/DiaryNotices';
import { useDiary } from '../diary/useDiary';
import { RelieverButton } from '../doses/RelieverButton';
import { DangerCard } from '../emergency/DangerCard';
import { EmergencyLink } from '../emergency/EmergencyLink';
import { ReviewBestCard } from '../family/ReviewBestCard';
import { EntryRow } from '../history/EntryRow';
import { EarlyNoticeCard } from '../notice/EarlyNoticeCard';
import { YellowCard } from '../plan/YellowCard';
import { PollenCard } from '../pollen/PollenCard';
import { NoSymptomsButton } from '../symptoms/NoSymptomsButton';
import { SyncLine } from '../sync/SyncStatus';
import { DueForOther, NextUp, useDue } from './NextUp';
import { ForEachOther, OthersDanger } from './Others';
import { TodayCard } from './TodayCard';
import { useTodaysDiary } from './useTodaysDiary';

function Actions({ today }: { today: Today }) {
  const { symptomsOnly } = useDiary().person;
  const { t } = useWording();
  return (
    <>
      <SideBySide>
        {!symptomsOnly && <Button label={t('readings.add')} onPress={() => router.navigate('/reading')} />}
        <Button
          look={symptomsOnly ? 'primary' : 'tinted'}
          label={t('symptoms.log')}
          onPress={() => router.navigate('/symptoms')}
        />
      </SideBySide>
      <SideBySide>
        {today.relievers.map((reliever) => (
          <RelieverButton key={reliever.medicineId ?? ''} reliever={reliever} />
        ))}
        {!today.entries.some(({ kind }) => kind === 'symptoms') && <NoSymptomsButton />}
      </SideBySide>
    </>
  );
}

function TodaysEntries({ today }: { today: Today }) {
  const { t } = useWording();
  const rows = (
    <RowGroup>
      {[...today.entries].reverse().map((entry) => (
        <EntryRow key={entry.id} entry={entry} context={today.context} />
      ))}
      <Row icon={History} title={t('diary.history')} onPress={() => router.navigate('/history')} />
    </RowGroup>
  );
  return today.entries.length > 0 ? <Section title={t('diary.todaysEntries')}>{rows}</Section> : rows;
}

// Made once, so that a new entry does not draw them again.
const further = (
  <>
    <ForEachOther>
      <DueForOther />
    </ForEachOther>
    <ReviewBestCard />
    <PollenCard />
  </>
);
const offers = (
  <>
    <AccountOffer occasional />
    <StorageNotice dismissible />
  </>
);

const warningOf = ({ dangers, yellow, lastPeakFlow }: Today) =>
  [...dangers.map(({ key }) => key), yellow && lastPeakFlow?.id].join('');

export function HomeScreen() {
  const { t, format } = useWording();
  const date = useToday();
  const query = useTodaysDiary();
  // Asked for here, so that it is read beside today's entries and not after they are drawn.
  const dueIsRead = !useDue().isPending;
  const { person } = useDiary();
  return (
    <Screen
      top
      title={t('common.today')}
      subtitle={format.date(date, 'long')}
      action={<EmergencyLink />}
      warning={query.data && warningOf(query.data)}
    >
      <Loaded query={query}>
        {(today) => (
          <>
            {today.dangers.length > 0 && <DangerCard dangers={today.dangers} />}
            <ForEachOther>
              <OthersDanger />
            </ForEachOther>
            <SampleNotice />
            <SyncLine />
            {(!person.symptomsOnly || today.entries.some(({ kind }) => kind === 'reading')) && (
              <TodayCard today={today} />
            )}
            {today.yellow && <YellowCard yellow={today.yellow} />}
            <Actions today={today} />
            {today.noticeFacts && <EarlyNoticeCard facts={today.noticeFacts} />}
            <NextUp />
            <OnceShown after={dueIsRead}>
              {further}
              <TodaysEntries today={today} />
              {offers}
            </OnceShown>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
