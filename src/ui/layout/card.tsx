import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from '../text';
import { RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...props} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card with a divider between its children. */
export function RowGroup({ children, ...props }: ViewProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface SectionProps {
  title?: string;
  /** An explanation below the content. */
  footnote?: string;
  children?: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text
          role="heading"
          variant="caption"
          font="semibold"
          color="textSecondary"
          style={styles.caption}
        >
          {title}
        </Text>
      )}
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  divider: { height: 1, backgroundColor: colors.border },
  section: { gap: SPACING.sm, marginBottom: SPACING.sm },
  caption: { paddingHorizontal: SPACING.xs },
}));
