import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useTheme } from '../../../hooks/useTheme';
import { CHART_HEIGHT, drawChart, MAX_CHART_WIDTH } from './drawChart';
import type { Chart } from './paperDocument';

/** Roughly the padding around the chart. The drawing scales to make up the difference. */
const HORIZONTAL_INSET = 56;

export function PaperChart({ chart }: { chart: Chart }): ReactNode {
  const theme = useTheme();
  const width = Math.min(useWindowDimensions().width - HORIZONTAL_INSET, MAX_CHART_WIDTH);
  const aspectRatio = width / CHART_HEIGHT;
  return (
    <View accessible role="img" aria-label={chart.description} style={{ aspectRatio }}>
      <SvgXml xml={drawChart(chart, width, theme)} width="100%" height="100%" />
    </View>
  );
}
