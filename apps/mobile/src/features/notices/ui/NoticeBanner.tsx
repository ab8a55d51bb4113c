import type { Notification } from '@qaris/contract';
import { shadow, space } from '@qaris/tokens';
import { usePathname } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIncomingNotices } from '../model/use-incoming-notices';
import { wordNotice } from '../model/wording';
import { NoticeCard } from './NoticeCard';

const SHOWN_FOR_MS = 5000;

export function NoticeBanner(): ReactNode {
  const { top } = useSafeAreaInsets();
  const currentPath = usePathname();
  const [notice, setNotice] = useState<Notification | null>(null);

  useIncomingNotices((incoming) => {
    // Closing a deal already leads to its commission, and the banner would cover the Back button.
    if (incoming.type === 'commission_due') return;
    // Someone who is already looking at the thing needs no banner about it.
    if (wordNotice(incoming).path !== currentPath) setNotice(incoming);
  });
  useEffect(() => {
    const timer = setTimeout(() => setNotice(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  return (
    <View
      role="alert"
      style={{ position: 'absolute', top: top + space.sm, start: space.md, end: space.md }}
    >
      <NoticeCard
        notice={notice}
        onDismiss={() => setNotice(null)}
        style={{ boxShadow: shadow.floating }}
      />
    </View>
  );
}
