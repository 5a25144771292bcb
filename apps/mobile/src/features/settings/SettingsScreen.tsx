import { limitsAt, personalBestAt } from '@asthma-diary/core/readings/zones';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import { Section } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useWording } from '@/ui/wording';
import { AccountSettings } from '../account/AccountOffer';
import { useAccount } from '../account/useAccount';
import { SampleNotice, StorageNotice } from '../diary/DiaryNotices';
import { useDiary } from '../diary/useDiary';
import { useEraseDiary } from '../diary/useEraseDiary';
import { ExchangeSettings } from '../export/ExchangeSettings';
import { FamilySettings } from '../family/FamilySettings';
import { PollenSettings } from '../pollen/PollenSettings';
import { usePremium } from '../premium/usePremium';
import { useZones } from '../zones/useZones';
import { DisplaySettings } from './DisplaySettings';

const open = (path: string) => () => router.navigate(path);

function PersonRows() {
  const { t, format } = useWording();
  const { store, person } = useDiary();
  const zones = useZones().data;
  const best = zones && personalBestAt(zones.bests, store.now());
  const limits = zones && limitsAt(zones.limits, store.now());
  return (
    <RowGroup>
      <Row icon={User} title={t('settings.profile.title')} value={person.name} onPress={open('/profile')} />
      <Row
        icon={Trophy}
        title={t('readings.personalBest')}
        value={zones && (best ? format.measurement('pef', best.value) : t('common.notSet'))}
        onPress={open('/personal-best')}
      />
      <Row
        icon={SlidersHorizontal}
        title={t('settings.limits.title')}
        value={limits && `${limits.green} / ${format.percent(limits.yellow)}`}
        onPress={open('/zone-limits')}
      />
      <Row icon={ClipboardList} title={t('plan.title')} onPress={open('/plan')} />
    </RowGroup>
  );
}

export function SettingsScreen() {
  const { t } = useWording();
  const { isSample } = useDiary();
  const account = useAccount();
  const premium = usePremium();
  const erase = useEraseDiary();
  return (
    <Screen top title={t('common.tabs.settings')}>
      <SampleNotice />
      <AccountSettings />
      <PersonRows />
      <Section title={t('settings.sections.diary')}>
        <RowGroup>
          <Row icon={Bell} title={t('reminders.title')} onPress={open('/reminders')} />
          <Row icon={Bluetooth} title={t('devices.title')} onPress={open('/devices')} />
          <Row icon={FileText} title={t('report.exportPdf')} onPress={open('/export')} />
          <Row icon={FolderOpen} title={t('documents.title')} onPress={open('/documents')} />
          <Row icon={History} title={t('diary.history')} onPress={open('/history')} />
        </RowGroup>
        <StorageNotice />
      </Section>
      <FamilySettings />
      <ExchangeSettings />
      <PollenSettings />
      <Section title={t('settings.sections.display')}>
        <DisplaySettings />
      </Section>
      <Section title={t('settings.sections.about')}>
        <RowGroup>
          <Row
            icon={Sparkles}
            title={t('premium.title')}
            value={premium ? t('premium.active') : undefined}
            onPress={open('/premium')}
          />
          <Row icon={Info} title={t('welcome.disclaimer.title')} onPress={open('/disclaimer')} />
          {!isSample && !account && (
            <Row icon={Trash} color="redText" title={t('settings.deleteAll.row')} onPress={erase.run} />
          )}
        </RowGroup>
        <Text variant="caption" color="muted" centered>
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </Section>
    </Screen>
  );
}
