import { useState, type ReactNode } from 'react';
import { cityName, useT } from '../i18n';
import {
  Choices,
  CitySheet,
  Field,
  PickerField,
  TextField,
  Toggle,
  type ChoicesProps,
  type FieldProps,
  type TextFieldProps,
  type ToggleProps,
} from '../ui';
import { useField, type Bounds } from './use-field';

// The kit's controls, bound by name to the form around them.

export type FormTextProps = TextFieldProps & { name: string; bounds?: Bounds };

export function FormText({ name, bounds, ...props }: FormTextProps): ReactNode {
  const { value, onChange, ...field } = useField<string | number>(name, bounds);
  return <TextField value={String(value ?? '')} onChangeText={onChange} {...field} {...props} />;
}

type FormChoiceProps<Value> = FieldProps &
  Pick<ChoicesProps<Value>, 'options' | 'nameOf' | 'scrolls'> & {
    name: string;
    /** Tapping the chosen option again clears it. An optional field always allows that. */
    isClearable?: boolean;
  };

export function FormChoice<Value extends string | number>({
  name,
  options,
  nameOf,
  scrolls,
  isClearable,
  ...field
}: FormChoiceProps<Value>): ReactNode {
  const { value, onChange, error } = useField<Value | null>(name);
  const choose = (option: Value): void =>
    onChange(option === value && (isClearable || field.isOptional) ? null : option);
  return (
    <Field {...field} error={error}>
      <Choices
        label={field.label}
        options={options}
        nameOf={nameOf}
        scrolls={scrolls}
        value={value}
        onChange={choose}
      />
    </Field>
  );
}

export function FormToggle({
  name,
  ...props
}: Omit<ToggleProps, 'isOn' | 'onChange'> & { name: string }): ReactNode {
  const { value, onChange } = useField<boolean>(name);
  return <Toggle isOn={Boolean(value)} onChange={onChange} {...props} />;
}

export function FormCity({
  name,
  noneLabel,
  ...field
}: Partial<FieldProps> & { name: string; noneLabel?: string }): ReactNode {
  const t = useT();
  const { value, onChange, error } = useField<string>(name);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <PickerField
        label={t('city.label')}
        icon="location-outline"
        value={value ? cityName(value) : undefined}
        placeholder={noneLabel ?? t(field.fills ? 'city.chooseShort' : 'city.choose')}
        error={error}
        onPress={() => setIsChoosing(true)}
        {...field}
      />
      {isChoosing && (
        <CitySheet
          value={value ?? ''}
          noneLabel={noneLabel}
          onChange={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
