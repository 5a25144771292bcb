import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { Section } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { useWording } from '@/ui/wording';

const screens = [
  ['import', FileInput, '/import'],
  ['export', FileSpreadsheet, '/export-data'],
  ['backup', Archive, '/backup'],
] as const;

export function ExchangeSettings() {
  const { t } = useWording();
  return (
    <Section title={t('exchange.section')}>
      <RowGroup>
        {screens.map(([name, icon, path]) => (
          <Row
            key={name}
            icon={icon}
            title={t(`exchange.${name}.title`)}
            onPress={() => router.navigate(path)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
