import { radius, space, type ToneName } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useIsNarrowLayout } from '../theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

interface Props {
  text: string;
  tone?: ToneName;
  icon?: IconName;
  action?: Action;
}

export function Notice({ text, tone = 'neutral', icon, action }: Props): ReactNode {
  const { tint, edge } = useColors()[tone];
  const isAlert = tone === 'danger';
  const isNarrow = useIsNarrowLayout();
  const button = action && <Button look="link" {...action} />;
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint, borderColor: edge }]}
    >
      <Row>
        <Icon
          name={icon ?? (isAlert ? 'alert-circle-outline' : 'information-circle-outline')}
          ink={tone}
        />
        <Text size="small" ink={tone} style={styles.text}>
          {text}
        </Text>
        {!isNarrow && button}
      </Row>
      {isNarrow && button}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, borderRadius: radius.control, borderWidth: 1 },
  text: { flex: 1, paddingVertical: space.sm + 2 },
});
