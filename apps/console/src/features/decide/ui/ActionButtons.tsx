import type { CaseFile, ModerationAction } from '@qaris/contract';
import { Ban, Eye, EyeOff, FlagOff, UserRoundCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useT } from '@/shared/i18n';
import { SHORTCUTS, useShortcut } from '@/shared/lib/shortcuts';
import { Button, KeyHint, Notice, type ButtonProps } from '@/shared/ui';

const ACTION_LOOKS: Record<ModerationAction, Pick<ButtonProps, 'look' | 'icon'>> = {
  dismiss: { look: 'outline', icon: FlagOff },
  hide: { look: 'main', icon: EyeOff },
  unhide: { look: 'outline', icon: Eye },
  suspend: { look: 'danger', icon: Ban },
  unsuspend: { look: 'outline', icon: UserRoundCheck },
};

interface Props {
  file: CaseFile;
  moderatorId: string;
  onChoose: (file: CaseFile, action: ModerationAction) => void;
}

export function ActionButtons({ file, moderatorId, onChoose }: Props): ReactNode {
  const t = useT();
  if (file.owner?.id === moderatorId)
    return <Notice tone="neutral">{t('decision.ownCase')}</Notice>;
  return (
    <div className="@container flex flex-wrap gap-2">
      {file.actions.map((action) => (
        <ActionButton key={action} action={action} onPress={() => onChoose(file, action)} />
      ))}
    </div>
  );
}

function ActionButton({
  action,
  onPress,
}: {
  action: ModerationAction;
  onPress: () => void;
}): ReactNode {
  const t = useT();
  useShortcut(action, onPress);
  return (
    <Button
      {...ACTION_LOOKS[action]}
      className="flex-auto px-3 @max-[29rem]:[&>svg]:hidden"
      aria-keyshortcuts={SHORTCUTS[action]}
      onClick={onPress}
    >
      {t(`action.${action}`)}
      <KeyHint keys={SHORTCUTS[action]} />
    </Button>
  );
}
