import { radius, size, space } from '@qaris/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useT } from '@/shared/i18n';
import { styleHook } from '@/shared/theme';
import { Icon, Row, Text, Touchable } from '@/shared/ui';
import { STEPS, type Step } from '../model/drafts';

export function StepBar({
  step,
  onChange,
}: {
  step: Step;
  onChange: (step: Step) => void;
}): ReactNode {
  const t = useT();
  const styles = useStyles();
  const current = STEPS.indexOf(step);
  return (
    <View style={styles.bar}>
      {STEPS.map((name, index) => (
        <Touchable
          key={name}
          aria-label={t('post.step', {
            number: index + 1,
            total: STEPS.length,
            name: t(`post.${name}`),
          })}
          disabled={index >= current}
          onPress={() => onChange(name)}
          style={styles.step}
        >
          <Row gap="xs">
            <View
              style={[
                styles.line,
                index <= current && styles.reached,
                index === 0 && styles.unseen,
              ]}
            />
            <View style={[styles.disc, index <= current && styles.reached]}>
              {index < current ? (
                <Icon name="checkmark" size={16} ink="onAction" />
              ) : (
                <Text
                  size="caption"
                  weight="bold"
                  allowFontScaling={false}
                  ink={index === current ? 'onAction' : 'textSoft'}
                >
                  {index + 1}
                </Text>
              )}
            </View>
            <View
              style={[
                styles.line,
                index < current && styles.reached,
                index === STEPS.length - 1 && styles.unseen,
              ]}
            />
          </Row>
          <Text
            size="caption"
            isCentered
            numberOfLines={1}
            adjustsFontSizeToFit
            weight={index === current ? 'bold' : 'regular'}
            ink={index === current ? 'text' : 'textFaint'}
          >
            {t(`post.${name}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = styleHook((colors) => ({
  bar: { flexDirection: 'row', marginHorizontal: -space.md },
  step: { flex: 1, minHeight: size.target },
  line: { flex: 1, height: 2, backgroundColor: colors.hairline },
  disc: {
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.hairline,
  },
  reached: { backgroundColor: colors.action },
  unseen: { opacity: 0 },
}));
