import { CATALOG_QUERY_LENGTH, catalogApi } from '@asthma-diary/core/api/catalog';
import { bundledByCode } from '@asthma-diary/core/catalog/bundled';
import { type CatalogProduct, unknownProduct, withoutStrength } from '@asthma-diary/core/catalog/product';
import { typedCode } from '@asthma-diary/core/catalog/productCode';
import { searchBundled } from '@asthma-diary/core/catalog/search';
import { describeMedicine } from '@asthma-diary/core/medicines/describe';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { Button, SideBySide } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Footnote, Section } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useWording } from '@/ui/wording';
import { request } from '../diary/diaries';
import { addMedicine } from '../medicines/form/newMedicine';
import { formIcons } from '../medicines/formIcons';
import { CameraDeniedNotice, useCameraDenied } from '../scanning/cameraAccess';

const SHOWN = 20;
const TYPING_PAUSE_MS = 250;

function useOfficialLists(query: string) {
  const code = typedCode(query);
  return useQuery({
    queryKey: ['catalog', query],
    enabled: query.length >= CATALOG_QUERY_LENGTH.min,
    async queryFn({ signal }) {
      await new Promise((paused) => setTimeout(paused, TYPING_PAUSE_MS));
      if (signal.aborted) return [];
      return (await (code ? request(catalogApi.byCode, code) : request(catalogApi.search, { query })))
        .products;
    },
  });
}

function Products({ products, official }: { products: CatalogProduct[]; official?: boolean }) {
  const { t } = useWording();
  return (
    <RowGroup>
      {products.slice(0, SHOWN).map((product) => (
        <Row
          key={JSON.stringify(product)}
          icon={formIcons[product.form]}
          title={describeMedicine(product)}
          detail={[
            product.substance !== product.name && product.substance,
            t(`medicines.form.${product.form}`),
          ]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => addMedicine(official ? withoutStrength(product) : product)}
        />
      ))}
    </RowGroup>
  );
}

export function CatalogScreen() {
  const wording = useWording();
  const { t } = wording;
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const bundled = useMemo(() => {
    const code = typedCode(query);
    return code
      ? [bundledByCode(code, wording) ?? []].flat().map((product) => ({ ...product, code }))
      : searchBundled(query, wording);
  }, [query, wording]);
  const official = useOfficialLists(query);
  const cameraDenied = useCameraDenied();
  const more = official.data ?? [];

  function enterManually() {
    const code = typedCode(query);
    addMedicine({ ...unknownProduct, name: code ? '' : query, code });
  }

  return (
    <Screen
      title={t('medicines.add')}
      footer={
        <SideBySide>
          {!cameraDenied && (
            <Button
              look="tinted"
              icon={ScanBarcode}
              label={t('packs.scan.title')}
              onPress={() => router.navigate('/medicine/scan')}
            />
          )}
          <Button look="tinted" label={t('catalog.manually')} onPress={enterManually} />
        </SideBySide>
      }
    >
      <TextField
        label={t('catalog.query')}
        hint={query ? undefined : t('catalog.hint')}
        value={typed}
        onChangeText={setTyped}
        maxLength={CATALOG_QUERY_LENGTH.max}
        inputMode="search"
        autoCorrect={false}
        autoFocus
      />
      {cameraDenied && !query && <CameraDeniedNotice />}
      {bundled.length > 0 && <Products products={bundled} />}
      {more.length > 0 && (
        <Section title={t('catalog.official')}>
          <Products products={more} official />
        </Section>
      )}
      {query !== '' && bundled.length + more.length === 0 && !official.isFetching && (
        <EmptyState icon={SearchX} title={t('catalog.nothing')} body={t('catalog.nothingHint')} />
      )}
      {official.isError && <Footnote>{t('catalog.unreachable')}</Footnote>}
      {bundled.length + more.length > 0 && (
        <Text variant="caption" color="muted">
          {t('catalog.credit')}
        </Text>
      )}
    </Screen>
  );
}
