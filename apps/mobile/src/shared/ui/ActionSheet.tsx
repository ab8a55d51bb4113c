import { createContext, use, useState, type ComponentProps, type ReactNode } from 'react';
import { useT } from '../i18n';
import { IconButton } from './IconButton';
import { Menu, MenuRow } from './Menu';
import { Sheet } from './Sheet';

const CloseMenu = createContext(() => {});

/** A sheet of `MenuAction`s, which closes when one is chosen. */
export function ActionSheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <CloseMenu value={onClose}>
        <Menu>{children}</Menu>
      </CloseMenu>
    </Sheet>
  );
}

export function MenuAction({ onPress, ...row }: ComponentProps<typeof MenuRow>): ReactNode {
  const close = use(CloseMenu);
  return (
    <MenuRow
      kind="acts"
      {...row}
      onPress={() => {
        close();
        onPress();
      }}
    />
  );
}

/** The top bar's button for a screen's rarer actions. */
export function MoreMenu({ children }: { children: ReactNode }): ReactNode {
  const t = useT();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet title={t('common.more')} onClose={() => setIsOpen(false)}>
          {children}
        </ActionSheet>
      )}
    </>
  );
}
