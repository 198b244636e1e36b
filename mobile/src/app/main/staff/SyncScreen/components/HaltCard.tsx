import type { Halt, HaltChoice } from '@flight-school/domain/crmSync';
import type { ReactElement } from 'react';
import { Banner, Button } from '../../../../../components';
import { useCrmAction } from '../../../../../hooks/crm/useCrmAction';
import { askToConfirm } from '../../../../../store/confirmation';
import { crmService } from '../../../../../services/crm/crmHttp';
import { useT } from '../../../../../translation/useT';

export function HaltCard({ halt }: { halt: Halt }): ReactElement {
  const t = useT();
  const action = useCrmAction();
  const count = halt.missing;

  async function resolve(choice: HaltChoice): Promise<void> {
    const agreed = await askToConfirm({
      title: t(`crm.halt.${choice}Question`),
      message: t(`crm.halt.${choice}Message`, { missing: count }),
      confirmLabel: t(`crm.halt.${choice}Confirm`),
      destructive: choice === 'remove',
    });
    if (agreed) {
      await crmService.resolveHalt(choice);
    }
  }

  return (
    <Banner
      tone="error"
      title={t('crm.halt.title')}
      message={t(`crm.halt.${halt.reason}`, { missing: count })}
    >
      {(['keep', 'remove'] as const).map(choice => (
        <Button
          key={choice}
          compact
          variant={choice === 'keep' ? 'quiet' : 'danger'}
          label={t(`crm.halt.${choice}`)}
          onPress={() => action.run(() => resolve(choice))}
        />
      ))}
    </Banner>
  );
}
