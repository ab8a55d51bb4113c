import { size, space, typeScale } from '@qaris/tokens';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useDirection, useT } from '../i18n';
import { FONT_FAMILIES, MAX_TEXT_SCALE, styleHook, useColors, useTextScale } from '../theme';
import { Field, useFieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const GROWING_PADDING = 10;

interface BoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hasError?: boolean;
  /** For phones, codes, addresses and signed numbers, which read left to right in any language. */
  isLatin?: boolean;
  /** A multiline box that starts one line high. */
  isGrowing?: boolean;
  before?: ReactNode;
  /** A unit, or a small control. */
  after?: ReactNode;
}

export function TextBox({
  label,
  hasError = false,
  isLatin,
  isGrowing,
  before,
  after,
  onBlur,
  style,
  ...input
}: BoxProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const direction = useDirection();
  const [isFocused, setIsFocused] = useState(false);
  const oneLineHeight = typeScale.body.lineHeight * useTextScale() + 2 * GROWING_PADDING;
  return (
    <View style={useFieldBox(hasError, isFocused)}>
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={hasError}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={colors.textFaint}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          { textAlign: direction === 'rtl' ? 'right' : 'left' },
          // What is typed finds its own direction. The placeholder has the language's.
          isLatin ? { writingDirection: 'ltr' } : !input.value && { writingDirection: direction },
          input.multiline && styles.multiline,
          isGrowing && [styles.growing, !input.value && { height: oneLineHeight }],
          style,
        ]}
        {...input}
      />
      {typeof after === 'string' ? (
        <Text size="small" ink="textFaint">
          {after}
        </Text>
      ) : (
        after
      )}
    </View>
  );
}

export type TextFieldProps = FieldProps & BoxProps;

export function TextField({ isOptional, hint, error, fills, ...box }: TextFieldProps): ReactNode {
  return (
    <Field label={box.label} isOptional={isOptional} hint={hint} error={error} fills={fills}>
      <TextBox hasError={Boolean(error)} {...box} />
    </Field>
  );
}

export function SearchBox(box: BoxProps & { onChangeText: (text: string) => void }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const clear = (
    <View style={styles.clear}>
      <IconButton
        icon="close-circle"
        ink="textFaint"
        label={t('common.clear')}
        onPress={() => box.onChangeText('')}
      />
    </View>
  );
  return (
    <TextBox
      role="searchbox"
      enterKeyHint="search"
      autoCorrect={false}
      before={<Icon name="search" ink="textFaint" />}
      after={box.value ? clear : null}
      {...box}
    />
  );
}

const useStyles = styleHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.field - 2,
    padding: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: typeScale.body.fontSize,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 140, paddingVertical: space.md, textAlignVertical: 'top' },
  growing: { minHeight: size.field - 2, maxHeight: 120, paddingVertical: GROWING_PADDING },
  clear: { marginEnd: -space.md },
}));
