import { weekdaySchema, type Weekday } from '@school-transport/types';
import { CheckRow, FilterChip, TextField, type TextFieldProps } from '@school-transport/ui';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { common } from '../strings/common';
import { DateInput, Labelled, Select, type DateInputProps, type SelectProps } from './controls';
import { Row } from './layout';

// Each of these is bound, by its name, to the `Form` around it.

interface Named {
  name: string;
}

export function Field({ name, ...rest }: Named & TextFieldProps): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function PasswordField(props: Named & TextFieldProps): ReactElement {
  return <Field reveal={common.reveal} autoComplete="current-password" {...props} />;
}

export function SelectField({ name, ...rest }: Named & SelectProps): ReactElement {
  const { field, fieldState } = useController({ name });
  return <Select {...field} error={fieldState.error?.message} {...rest} />;
}

export function DateField({ name, ...rest }: Named & DateInputProps): ReactElement {
  const { field, fieldState } = useController({ name });
  return <DateInput {...field} error={fieldState.error?.message} {...rest} />;
}

export function CheckField({ name, label }: Named & { label: string }): ReactElement {
  const { field } = useController({ name });
  return <CheckRow label={label} checked={field.value} onChange={field.onChange} />;
}

export function WeekdaysField({ name, label }: Named & { label: string }): ReactElement {
  const { field } = useController({ name });
  const chosen: Weekday[] = field.value;
  const choose = (day: Weekday, selected: boolean): void =>
    field.onChange(
      weekdaySchema.options.filter((each) => (each === day ? selected : chosen.includes(each))),
    );
  return (
    <Labelled label={label}>
      <Row>
        {weekdaySchema.options.map((day) => (
          <FilterChip
            key={day}
            label={common.weekdays[day]}
            selected={chosen.includes(day)}
            onChange={(selected) => choose(day, selected)}
          />
        ))}
      </Row>
    </Labelled>
  );
}
