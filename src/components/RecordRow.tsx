import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  title: string;
  /** Empty lines are left out. */
  lines?: (string | false | null | undefined)[];
  stripeColor: string;
  badges?: ReactNode;
  /** A button beside the text. */
  action?: ReactNode;
  onPress?: () => void;
}

/** A striped card for one event, person or student. Put no control in a row that has `onPress`. */
export function RecordRow({
  title,
  lines = [],
  stripeColor,
  badges,
  action,
  onPress,
  children,
}: Props): ReactNode {
  const card = (
    <Card stripeColor={stripeColor} style={styles.card}>
      <View style={styles.body}>
        <View style={styles.text}>
          <View style={styles.heading}>
            <AppText variant="strong" style={styles.title}>
              {title}
            </AppText>
            {badges}
          </View>
          {lines.filter(Boolean).map((line, index) => (
            <AppText key={index} variant="caption" tone="secondary">
              {line}
            </AppText>
          ))}
        </View>
        {action}
      </View>
      {children}
    </Card>
  );
  if (onPress) return <Touchable onPress={onPress}>{card}</Touchable>;
  return (
    <View role="group" aria-label={title}>
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  body: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  text: { flexGrow: 1, flexBasis: '55%', gap: 4 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  title: { flexGrow: 1 },
});
