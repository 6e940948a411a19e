import { radii, space, Text, useTheme } from '@school-transport/ui';
import type { ComponentProps, CSSProperties, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface Option {
  value: string;
  label: string;
}

interface Labels {
  label: string;
  hint?: string;
  error?: string;
}

export function optionsOf(labels: Record<string, string>): Option[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

/** Styles the browser's own controls like a `TextField`. */
function useBox(invalid: boolean): CSSProperties {
  const { colors } = useTheme();
  return {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: 50,
    padding: `0 ${space.md}px`,
    font: '1rem Nunito_500Medium',
    color: colors.text,
    backgroundColor: colors.card,
    border: `1px solid ${invalid ? colors.tones.danger.text : colors.outline}`,
    borderRadius: radii.control,
    textOverflow: 'ellipsis',
  };
}

export function Labelled({
  label,
  hint,
  error,
  children,
}: Labels & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      {hint ? (
        <Text variant="caption" ink="quiet">
          {hint}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text variant="label" ink="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

export type SelectProps = Labels & { options: Option[] } & ComponentProps<'select'>;

export function Select({ label, hint, error, options, ...select }: SelectProps): ReactElement {
  return (
    <Labelled label={label} hint={hint} error={error}>
      <select
        aria-label={label}
        aria-invalid={Boolean(error)}
        style={useBox(Boolean(error))}
        {...select}
      >
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </Labelled>
  );
}

export type DateInputProps = Labels & ComponentProps<'input'>;

export function DateInput({ label, hint, error, ...input }: DateInputProps): ReactElement {
  return (
    <Labelled label={label} hint={hint} error={error}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={Boolean(error)}
        style={useBox(Boolean(error))}
        {...input}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
