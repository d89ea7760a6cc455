import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../layout/card';
import { Text } from '../text';
import { SIZE, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { FONT_FAMILIES, TYPE_SCALE } from '../theme/typography';
import { TextInput } from './text-input';

interface TextFieldProps extends ComponentProps<typeof TextInput> {
  /** Also the placeholder. */
  label: string;
  /** Larger type, for the title of a form. */
  isProminent?: boolean;
  error?: string;
}

export function TextField({
  label,
  isProminent = false,
  error,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <Card style={error !== undefined && styles.invalid}>
        <TextInput
          aria-label={label}
          placeholder={label}
          style={[
            styles.input,
            isProminent && styles.prominent,
            props.multiline && styles.multiline,
          ]}
          {...props}
        />
      </Card>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="caption"
      color="danger"
      style={useStyles().error}
    >
      {message}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: { minHeight: SIZE.row, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  prominent: { fontFamily: FONT_FAMILIES.medium, fontSize: TYPE_SCALE.headline.fontSize },
  multiline: { minHeight: 2 * SIZE.touchTarget, verticalAlign: 'top' },
  invalid: { borderColor: colors.danger },
  error: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));
