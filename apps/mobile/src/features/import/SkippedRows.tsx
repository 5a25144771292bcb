import { describeFault, describePlace, type Skip } from '@asthma-diary/exchange/import/outcome';
import { useState } from 'react';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { useWording } from '@/ui/wording';

const SHOWN = { first: 4, more: 50 };

/** The others can run to thousands, and nothing in the file can be mended for them. */
const needsALook = ({ reason }: Skip) => reason !== 'duplicate' && reason !== 'medicine';

export function SkippedRows({ skipped }: { skipped: Skip[] }) {
  const wording = useWording();
  const { t } = wording;
  const [count, setCount] = useState(SHOWN.first);
  const ordered = [...skipped.filter(needsALook), ...skipped.filter((skip) => !needsALook(skip))];
  if (skipped.length === 0) return null;
  return (
    <Section title={t('exchange.import.skipped', { number: skipped.length })}>
      <RowGroup>
        {[...ordered.slice(0, count).entries()].map(([position, skip]) => (
          <Row
            key={position}
            title={describePlace(skip.place, wording)}
            detail={describeFault(skip, wording)}
          />
        ))}
      </RowGroup>
      {skipped.length > count && (
        <Button
          compact
          look="plain"
          label={t('exchange.import.showMore')}
          onPress={() => setCount(count + SHOWN.more)}
        />
      )}
    </Section>
  );
}
