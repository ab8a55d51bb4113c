import { radius, size, space } from '@qaris/tokens';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useT } from '../i18n';
import { styleHook } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
  /** Shares a row with another field. */
  fills?: boolean;
}

/** A control with its label above it, and its error or hint below. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  fills,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const t = useT();
  return (
    <Column gap="xs" fills={fills}>
      <Row wraps>
        <Text size="small" weight="semibold" ink={error ? 'danger' : 'text'}>
          {label}
        </Text>
        {isOptional && (
          <Text size="caption" ink="textFaint">
            {t('common.optional')}
          </Text>
        )}
      </Row>
      {children}
      {error ? (
        <Text role="alert" size="caption" weight="semibold" ink="danger">
          {error}
        </Text>
      ) : (
        hint && (
          <Text size="caption" ink="textFaint">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

export function useFieldBox(hasError: boolean, isFocused = false): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, isFocused && styles.focused, hasError && styles.wrong];
}

interface PickerProps extends FieldProps {
  icon: IconName;
  value?: string;
  placeholder: string;
  onPress: () => void;
}

/** A field whose value is chosen on a sheet. */
export function PickerField({
  icon,
  value,
  placeholder,
  onPress,
  ...field
}: PickerProps): ReactNode {
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={useFieldBox(Boolean(field.error))}
      >
        {!field.fills && <Icon name={icon} size={18} ink="textFaint" />}
        <Text ink={value ? 'text' : 'textFaint'} numberOfLines={1} style={{ flex: 1 }}>
          {value ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={18} ink="textFaint" />
      </Touchable>
    </Field>
  );
}

const useStyles = styleHook((colors) => ({
  box: {
    minHeight: size.field,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.text },
  wrong: { borderColor: colors.danger.ink },
}));
