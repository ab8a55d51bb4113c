import { radius, space, type ToneName } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { useColors } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export function Pill({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: ToneName;
  icon?: IconName;
}): ReactNode {
  const backgroundColor = useColors()[tone].tint;
  return (
    <Row
      gap="xs"
      style={{
        backgroundColor,
        borderRadius: radius.pill,
        paddingHorizontal: space.sm,
        paddingVertical: 2,
      }}
    >
      {icon && <Icon name={icon} size={12} ink={tone} />}
      <Text size="caption" weight="semibold" ink={tone}>
        {label}
      </Text>
    </Row>
  );
}
