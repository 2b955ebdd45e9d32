import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MenuGroup } from '../../components/MenuRow';
import { SectionLabel } from '../../components/SectionLabel';

/** Places its MenuSections side by side in a wide window, and stacks them on a phone. */
export function MenuSections({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.sections}>{children}</View>;
}

export function MenuSection({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <MenuGroup>{children}</MenuGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 10 },
  section: { flexGrow: 1, flexBasis: 280, gap: 10 },
});
