import { type PastImport, pastImports, undoImport } from '@asthma-diary/client/exchange/imports';
import { todayAt } from '@asthma-diary/core/time/moment';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { Section } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { showToast } from '@/ui/toast';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary, useDiaryQuery } from '../diary/useDiary';

export function PastImports({ onUndone }: { onUndone(): void }) {
  const { t, format } = useWording();
  const { store, personId } = useDiary();
  const imports = useDiaryQuery(['imports'], () => pastImports(store, personId)).data ?? [];

  const undo = useAction(async (past: PastImport) => {
    const agreed = await confirm({
      title: t('exchange.import.undoTitle'),
      body: t('exchange.import.undoBody', { name: past.fileName }),
      confirmLabel: t('exchange.import.undoConfirm'),
      cancelLabel: t('common.cancel'),
      destructive: true,
    });
    if (!agreed) return;
    await undoImport(store, personId, past);
    onUndone();
    showToast({ message: t('exchange.import.undone') });
  });

  if (imports.length === 0) return null;
  return (
    <Section title={t('exchange.import.earlier')}>
      <RowGroup>
        {imports.map((past) => (
          <Row
            key={past.at}
            title={past.fileName}
            detail={`${t('exchange.entries', { count: past.ids.length })} · ${format.date(todayAt(past.at))}`}
            trailing={
              <Button
                compact
                look="tinted"
                label={t('common.undo')}
                spokenLabel={t('exchange.import.undoOf', { name: past.fileName })}
                busy={undo.busy}
                onPress={() => undo.run(past)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
