import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DrillBadge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Logo } from '../../../components/Logo';
import { SectionLabel } from '../../../components/SectionLabel';
import { lightTheme, quietTheme } from '../../../config/theme';
import { ThemeContext } from '../../../hooks/useTheme';
import { useAppSelector } from '../../../store/hooks';
import { selectIsQuiet } from '../../../store/slices/eventsSlice';
import { PaperChart } from './PaperChart';
import type { Block, PaperDocument } from './paperDocument';
import { PaperFacts, PaperHighlights } from './PaperFacts';
import { PaperTable } from './PaperTable';

function PaperBlock({ block }: { block: Block }): ReactNode {
  switch (block.kind) {
    case 'highlights':
      return <PaperHighlights facts={block.facts} />;
    case 'facts':
      return <PaperFacts facts={block.facts} />;
    case 'table':
      return <PaperTable table={block.table} />;
    case 'chart':
      return <PaperChart chart={block.chart} />;
    case 'text':
      return <AppText>{block.text}</AppText>;
  }
}

/** White in the light and dark themes. During a real Lockdown it is as dark as every screen. */
export function PaperSheet({ paper }: { paper: PaperDocument }): ReactNode {
  const theme = useAppSelector(selectIsQuiet) ? quietTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <Card role="article" style={styles.sheet}>
        {/* Focusable, so that a keyboard can scroll a sheet that has no controls. */}
        <View tabIndex={0} style={[styles.letterhead, { borderColor: theme.brand }]}>
          {!theme.isDark && <Logo size={44} />}
          <View style={styles.titles}>
            <AppText variant="heading">{paper.title}</AppText>
            <AppText variant="caption" tone="secondary">
              {paper.subtitle}
            </AppText>
          </View>
          {paper.isDrill && <DrillBadge />}
        </View>
        {paper.sections.map(({ title, blocks }) => (
          <View key={title} style={styles.section}>
            <SectionLabel>{title}</SectionLabel>
            {blocks.map((block, index) => (
              <PaperBlock key={index} block={block} />
            ))}
          </View>
        ))}
        <View role="group" aria-label="Signature" style={styles.signature}>
          <AppText variant="heading" style={styles.signatureName}>
            {paper.signature.text}
          </AppText>
          <View style={[styles.signatureLine, { backgroundColor: theme.fieldBorder }]} />
          <AppText variant="caption" tone={paper.signature.isFlagged ? 'caution' : 'text'}>
            {paper.signature.detail}
          </AppText>
        </View>
        <AppText variant="caption" tone="secondary">
          {paper.footnote}
        </AppText>
      </Card>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: 14, paddingVertical: 16, paddingHorizontal: '4%', borderRadius: 8 },
  letterhead: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingBottom: 12,
    borderBottomWidth: 2,
  },
  titles: { flex: 1 },
  section: { gap: 6 },
  signature: { gap: 4, maxWidth: 360, marginTop: 16 },
  signatureName: { minHeight: 24, fontStyle: 'italic' },
  signatureLine: { height: 1 },
});
